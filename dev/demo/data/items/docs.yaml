- title: Shift handover notes
  type: document
  owner: jonas
  participants: [maya]
  modified: { days_ago: 0, time: "06:05" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - Bay 2 is clear. The dock leveller in bay 5 is slow, and an engineer is coming at ten.
    - Six pallets for Calder Textiles are wrapped and waiting for the first lorry.

- title: Operations plan 2027
  type: document
  owner: maya
  participants: [jonas, farid]
  modified: { days_ago: 2, time: "17:10" }
  acl: { directoryGroups: [operations, leadership] }
  paragraphs:
    - >-
      Our three aims are 97% on-time delivery, customs entries within two hours, and a Leeds office
      that is working by March.
    - >-
      The plan fits a budget of £1.9m. It makes the night shift permanent and moves another fifth of
      Midlands freight to rail.

- title: "Northgate haulage contract: renewal notes"
  type: document
  owner: maya
  participants: [tomasz]
  modified: { days_ago: 4, time: "15:45" }
  acl: { directoryGroups: [finance] }
  paragraphs:
    - >-
      The contract ends on 31 March. We want two years at fixed rates, two free hours of waiting
      time, and tracking data sent to our portal.
    - We should walk away from any minimum volume above 300 loads a month.

- title: Pennine Cycles tender response
  type: document
  owner: chloe
  participants: [maya, priya]
  modified: { days_ago: 5, time: "18:05" }
  acl: { directoryGroups: [commercial, leadership] }
  paragraphs:
    - >-
      We propose weekly sailings from Kaohsiung through Rotterdam, bonded storage in Hull, and
      next-day delivery to 140 dealers.
    - One named account manager handles every shipment from booking to proof of delivery.

- title: Budget guidance for team leads
  type: document
  owner: daniel
  participants: [aiko, maya]
  modified: { days_ago: 6, time: "14:30" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Start from last year’s actual spending, not last year’s budget. Explain any line that moves by
      more than 10%.
    - >-
      Assume pay rises of 3.8%, a fuel surcharge of 8.5% and €1.16 to the pound. List new hires by
      month, and leave travel out: Finance now holds it centrally.

- title: Pay bands 2027
  type: document
  owner: amara
  participants: [daniel]
  modified: { days_ago: 7, time: "16:00" }
  acl: { directoryGroups: [people] }
  paragraphs:
    - >-
      Six bands, each with a published minimum and maximum. Moving everyone to at least the new
      minimum takes £21,000 of the pay budget.

- title: New starter checklist
  type: document
  owner: amara
  participants: [sam, maya]
  modified: { days_ago: 9, time: "09:50" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Before day one: contract signed, right to work checked, laptop ordered, boots sized, buddy
      chosen.
    - >-
      Week one: site induction, warehouse tour, lunch with the team, and goals for the first three
      months.

- title: "Job description: transport planner"
  type: document
  owner: maya
  participants: [amara]
  modified: { days_ago: 10, time: "12:15" }
  acl: { organisation: true }
  paragraphs:
    - >-
      You will plan about sixty lorry movements a day from our Leeds office, and be the person whom
      drivers call when something changes.
    - You need a calm manner and a good grasp of drivers’ hours. We will teach you the rest.

- title: Customs clearance procedure
  type: document
  owner: farid
  participants: [wei]
  modified: { days_ago: 12, time: "10:30" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Check the invoice, packing list and bill of lading against each other before you start the
      entry.
    - >-
      A second person reviews any commodity code that is new to that customer. Keep all records for
      four years.

- title: "Incident report: reversing near miss"
  type: document
  owner: jonas
  participants: [maya, gwen]
  modified: { days_ago: 14, time: "15:25" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      A visiting driver reversed towards bay 4 without a banksman while a colleague was crossing.
      Nobody was hurt.
    - We have moved the walkway and added the rule, in six languages, to the gate briefing.

- title: Warehouse lease renewal
  type: document
  owner: maya
  participants: [ruth, daniel]
  modified: { days_ago: 16, time: "11:20" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      The King George Dock lease has 18 months left. The landlord proposes a 9% increase, while
      similar sheds have let for 4% to 6% more.
    - We recommend renewal for five years, provided that the landlord pays for the roof.

- title: Leeds fit-out brief
  type: document
  owner: gwen
  participants: [maya, helen]
  modified: { days_ago: 20, time: "13:35" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Twenty desks, three meeting rooms, two call booths and a kitchen large enough for everyone to
      eat together.
    - >-
      The budget is £136,000 including furniture. Reuse what we can, and make every room step-free.

- title: Leadership meeting minutes, December
  type: document
  owner: eleanor
  participants: [daniel, maya, priya, amara, chloe]
  modified: { days_ago: 22, time: "16:50" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      Agreed: sign the Leeds lease, keep headcount flat in Q1, and bring the draft budget to the
      January meeting.
    - Chloé reported that Fjordline has extended for a year. Amara will propose a shift allowance.

- title: Cleaning and security contracts
  type: document
  owner: maya
  participants: [gwen]
  modified: { days_ago: 26, time: "10:05" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      Both are due for renewal in April. Security has been excellent. Cleaning has missed its
      standard in four months out of twelve, so we will invite three other firms to quote.

- title: Cold chain handling standard
  type: document
  owner: jonas
  participants: [maya, ingrid]
  modified: { days_ago: 31, time: "08:40" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Plug in every reefer within 20 minutes of discharge and record its temperature every four
      hours.
    - Call the customer at once if a reading is more than two degrees from the set point.

- title: Business continuity plan
  type: document
  owner: maya
  participants: [sam, gwen]
  modified: { days_ago: 40, time: "14:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      If the dock floods or loses power, the duty manager decides within 30 minutes whether to
      divert to Immingham.
    - >-
      Reefers go on the generator first. The customs desk works from home, and customers hear from
      us within two hours.

- title: Supplier code of conduct
  type: document
  owner: tomasz
  participants: [ruth]
  modified: { days_ago: 47, time: "13:45" }
  acl: { organisation: true }
  paragraphs:
    - >-
      We expect suppliers to pay a living wage, keep to drivers’ hours and tell us about
      subcontracting. In return we pay every correct invoice within 30 days.

- title: Brand voice guide
  type: document
  owner: priya
  modified: { days_ago: 55, time: "11:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Write as you would speak to a customer on the phone. Say where the shipment is, when it will
      arrive and what we are doing about it. Explain any abbreviation the first time.

- title: Data retention schedule
  type: document
  owner: sam
  participants: [ruth]
  modified: { days_ago: 63, time: "09:20" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Customs records: four years. Invoices: six years. Job applications: six months. CCTV: thirty
      days. Mail is archived after two years and deleted after seven.
