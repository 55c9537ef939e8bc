import pytest

from ninefold.importers.tree import walk_tree


def test_file_replaced_by_a_link_after_listing_is_not_opened(
    tmp_path, input_directory, write_input
):
    path = write_input("notes.txt", "Public")
    [file] = walk_tree(input_directory)
    path.rename(tmp_path / "private.txt")
    path.symlink_to(tmp_path / "private.txt")

    with pytest.raises(OSError, match="symbolic link"):
        file.open_stream()
