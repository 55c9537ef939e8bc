import testLogins from "@/dev/test-logins.json";
import type { Contact, Organisation } from "@/lib/types";

export const ORGANISATION: Organisation = {
  id: "harbourline",
  name: "Harbourline",
  domain: "harbourline.example",
};

export type Person = Contact & { email: string };

function createPerson(id: string, name: string, email = `${id}@${ORGANISATION.domain}`): Person {
  return { id, name, email, avatarUrl: null };
}

const { member, admin, suspended, noOrganisation } = testLogins.accounts;

export const PEOPLE = {
  aiko: createPerson("aiko", "Aiko Tanaka"),
  amara: createPerson("amara", "Amara Boateng"),
  chloe: createPerson("chloe", "Chloé Lambert"),
  daniel: createPerson("daniel", "Daniel Reyes"),
  maya: createPerson("maya", member.name, member.email),
  noor: createPerson("noor", noOrganisation.name, noOrganisation.email),
  oliver: createPerson("oliver", suspended.name, suspended.email),
  priya: createPerson("priya", "Priya Nair"),
  sam: createPerson("sam", admin.name, admin.email),
  tomasz: createPerson("tomasz", "Tomasz Wójcik"),
};
