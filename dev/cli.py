"""`python -m dev.cli`: the `ninefold` command, run from the repository's root.

`poetry -C server install` gives scripts a relative interpreter path, valid only in server/.
"""

import sys

from ninefold.cli.main import main

sys.exit(main())
