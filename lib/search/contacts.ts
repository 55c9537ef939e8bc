import type { Contact } from "@/lib/types";

/** Keeps the contacts whose name or email contains `text`, ignoring case and accents. */
export function filterContacts(contacts: Contact[], text: string): Contact[] {
  const foldedText = foldText(text.trim());
  return contacts.filter(({ name, email }) =>
    foldText(`${name} ${email ?? ""}`).includes(foldedText),
  );
}

export function excludeContacts(contacts: Contact[], excludedContacts: Contact[]): Contact[] {
  return contacts.filter((contact) => !excludedContacts.some(({ id }) => id === contact.id));
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
