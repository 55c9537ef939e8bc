# Harbourline is an invented freight forwarder in Hull that is opening an office in Leeds.
# The data files refer to a person by the local part of their email address.
name: Harbourline
domain: harbourline.example

# Members without a password. The test logins in dev/test-logins.json are added to these.
colleagues:
  - { name: Daniel Reyes, email: daniel@harbourline.example }
  - { name: Priya Nair, email: priya@harbourline.example }
  - { name: Aiko Tanaka, email: aiko@harbourline.example }
  - { name: Tomasz Wójcik, email: tomasz@harbourline.example }
  - { name: Amara Boateng, email: amara@harbourline.example }
  - { name: Chloé Lambert, email: chloe@harbourline.example }
  - { name: Eleanor Voss, email: eleanor@harbourline.example }
  - { name: Farid Rahman, email: farid@harbourline.example }
  - { name: Gwen Pritchard, email: gwen@harbourline.example }
  - { name: Jonas Lindqvist, email: jonas@harbourline.example }
  - { name: Li Wei, email: wei@harbourline.example }
  - { name: Rosa Delgado, email: rosa@harbourline.example }

external_contacts:
  - { name: Helen Marsh, email: helen@aire-interiors.example }
  - { name: Pieter de Wit, email: pieter@maasbrug.example }
  - { name: Callum Frost, email: callum@northgate-haulage.example }
  - { name: Ingrid Solberg, email: ingrid@fjordline-foods.example }
  - { name: Ruth Adeyemi, email: ruth@adeyemi-cole.example }

directory_groups:
  finance: [daniel, aiko, tomasz]
  leadership: [eleanor, daniel, maya, priya, amara, chloe]
  operations: [maya, farid, gwen, jonas, wei, tomasz, oliver]
  commercial: [priya, chloe, rosa]
  people: [amara]
  it: [sam]

# Private chat channels.
source_groups:
  leeds-move: [maya, gwen, sam, amara, daniel]
  payroll: [daniel, aiko, amara]

# The saved searches of the member test login, in list order.
saved_searches:
  - name: Budget files
    query: budget
    filters: { appIds: [files], dateRange: d7 }
    last_run_days_ago: 6
  - name: From Daniel
    query: approval
    filters: { appIds: [mail] }
    contacts: [daniel]
  - name: Contracts up for renewal
    query: renewal
    filters: { appIds: [docs], ownedByMe: true }
  - name: Onboarding
    query: new starter
  - name: Board decks
    query: board
    filters: { appIds: [slides], dateRange: d30 }
    last_run_days_ago: 3
