- title: Welcome, Rosa
  type: post
  owner: amara
  participants: [rosa, chloe]
  modified: { days_ago: 1, time: "11:00" }
  acl: { organisation: true }
  comment_count: 18
  paragraphs:
    - >-
      Rosa Delgado is our first new starter of the year. She joins as an account manager after six
      years with a shipping line in Valencia.
    - >-
      She speaks Spanish and Portuguese, swims in the sea all year, and has been warned about the
      Humber.

- title: Ten years of Farid
  type: post
  owner: eleanor
  participants: [farid]
  modified: { days_ago: 1, time: "09:00" }
  acl: { organisation: true }
  comment_count: 41
  paragraphs:
    - >-
      Farid joined as our second customs clerk and now leads a team of nine. By his own count he has
      lodged 58,000 declarations.
    - Ask him about the time he had to classify a stuffed giraffe.

- title: How we plan the 2027 budget
  type: post
  owner: daniel
  participants: [aiko, maya]
  modified: { days_ago: 4, time: "10:05" }
  acl: { organisation: true }
  comment_count: 12
  paragraphs:
    - >-
      Every team submits one budget sheet by Friday 22 January. The template is in Spreadsheets, and
      last year’s figures are already filled in.
    - >-
      Two things change this year. Travel moves from team lines to a single company line, and any
      purchase above £5,000 needs a second quote.
    - >-
      Finance will hold drop-in hours on Tuesday and Thursday afternoons. Bring a draft, however
      rough, and we will go through it with you.
    - The board approves the final budget on 4 February.

- title: Winter working on the dock
  type: post
  owner: jonas
  participants: [gwen]
  modified: { days_ago: 6, time: "07:45" }
  acl: { organisation: true }
  comment_count: 4
  paragraphs:
    - >-
      Walkways are gritted at 05:30 and again at dusk. Thermal gloves and head torches are in the
      stores.
    - >-
      Lifting stops when gusts pass 40 knots. The shift lead makes that call, and no delivery time
      overrules it.

- title: Canteen menu for January
  type: post
  owner: gwen
  modified: { days_ago: 7, time: "11:45" }
  acl: { organisation: true }
  comment_count: 0
  paragraphs:
    - >-
      Soup and a roll stays at £2.50. Friday is still fish, with chip spice. There is now a hot
      vegan dish every day, and breakfast starts at 05:30 for the early shift.

- title: "Expense policy: what changes in January"
  type: post
  owner: aiko
  participants: [daniel]
  modified: { days_ago: 8, time: "09:30" }
  acl: { organisation: true }
  comment_count: 9
  paragraphs:
    - >-
      Claims are now due within 30 days, and a photo of the receipt is enough. Mileage stays at 45p.
    - >-
      The hotel limit rises to £130 a night, or £180 in London. Meals on overnight trips are covered
      up to £35 a day.
    - Claims approved by the 20th are paid with that month’s salary.

- title: "Customer survey: the results"
  type: post
  owner: priya
  participants: [chloe]
  modified: { days_ago: 11, time: "13:10" }
  acl: { organisation: true }
  comment_count: 15
  paragraphs:
    - >-
      We heard from 142 customers, and 88% would recommend us. They value reaching a person who
      knows their shipment.
    - >-
      Their main complaint is having to ask where a container is. Live tracking is therefore first
      on the portal roadmap.

- title: We are opening in Leeds
  type: post
  owner: eleanor
  participants: [maya, gwen]
  modified: { days_ago: 13, time: "15:00" }
  acl: { organisation: true }
  comment_count: 34
  paragraphs:
    - >-
      This morning we signed the lease on two floors at Granary Wharf, five minutes from the
      station. We open on 1 March with twenty desks.
    - >-
      Hull remains our home, and nobody has to move. Leeds puts us next to a third of our customers
      and makes it easier to hire.
    - >-
      Maya leads the project, and Gwen is running the fit-out. It has its own budget, so no team’s
      plans are cut to pay for it.

- title: New customs rules for food imports
  type: post
  owner: farid
  participants: [wei]
  modified: { days_ago: 15, time: "10:40" }
  acl: { organisation: true }
  comment_count: 6
  paragraphs:
    - >-
      From 1 February, health certificates for fish and dairy must be lodged a full day before
      arrival.
    - >-
      We have written to the 23 customers affected. If a booking comes in without a certificate,
      refer it to the customs desk before you confirm it.

- title: Annual leave in 2027
  type: post
  owner: amara
  modified: { days_ago: 17, time: "09:15" }
  acl: { organisation: true }
  comment_count: 11
  paragraphs:
    - >-
      Everyone has 26 days plus bank holidays, and may carry five days over until the end of March.
    - >-
      Please request summer weeks by 28 February, so that we can share out the school holidays
      fairly.

- title: Our emissions fell 11% last year
  type: post
  owner: maya
  participants: [gwen, tomasz]
  modified: { days_ago: 19, time: "11:25" }
  acl: { organisation: true }
  comment_count: 21
  paragraphs:
    - >-
      Moving Midlands freight from road to rail made the largest difference, followed by LED
      lighting in the warehouse.
    - This year we replace the last diesel forklifts and decide on solar panels for the roof.

- title: Travel policy
  type: post
  owner: daniel
  participants: [aiko]
  modified: { days_ago: 21, time: "14:15" }
  acl: { organisation: true }
  comment_count: 7
  paragraphs:
    - >-
      Take the train within Britain and the overnight ferry to Rotterdam. Fly only where that would
      save more than half a day.
    - Book at least two weeks ahead, and get your manager’s approval before you pay for anything.

- title: Cycle to work scheme reopens
  type: post
  owner: amara
  participants: [aiko]
  modified: { days_ago: 24, time: "12:00" }
  acl: { organisation: true }
  comment_count: 3
  paragraphs:
    - You can spread the cost of a bike of up to £2,500 over twelve months. Electric bikes count.
    - There are showers and a locked shelter in Hull, and Leeds will have both.

- title: £6,200 raised for the lifeboat
  type: post
  owner: gwen
  modified: { days_ago: 27, time: "16:30" }
  acl: { organisation: true }
  comment_count: 27
  paragraphs:
    - >-
      Thirty-one of us walked the bridge and back in horizontal rain. Harbourline is matching every
      pound.
    - The crew have invited us to see the boat in the spring. Children are welcome.

- title: A guide for every new starter
  type: post
  owner: amara
  participants: [sam]
  modified: { days_ago: 29, time: "10:20" }
  acl: { organisation: true }
  comment_count: 5
  paragraphs:
    - >-
      On your first day you get a laptop, a pass, safety boots and a buddy. Your manager will have
      booked a warehouse tour.
    - >-
      In your first week, finish the three short courses in Training: site safety, data protection
      and freight basics.
    - After a month we will ask what surprised you. Most of this guide came from those answers.

- title: IT policy
  type: post
  owner: sam
  modified: { days_ago: 35, time: "09:00" }
  acl: { organisation: true }
  comment_count: 2
  paragraphs:
    - Lock your screen, use the password manager, and install updates within a week.
    - >-
      Keep customer documents in Files, never on a memory stick. If you lose a phone or a laptop,
      tell us at once. Nobody has ever been in trouble for reporting quickly.

- title: "Hybrid working: how it is going"
  type: post
  owner: amara
  participants: [eleanor]
  modified: { days_ago: 42, time: "10:00" }
  acl: { organisation: true }
  comment_count: 16
  paragraphs:
    - Office teams are in three days a week on average, and Tuesday is the busiest.
    - >-
      We are keeping the arrangement. Warehouse colleagues, who cannot work from home, get first
      choice of shifts and an extra day of leave.

- title: Parking during the resurfacing
  type: post
  owner: gwen
  modified: { days_ago: 48, time: "08:30" }
  acl: { organisation: true }
  comment_count: 1
  paragraphs:
    - >-
      The south car park is closed for two weeks. We have borrowed forty spaces from the timber yard
      next door. Show your pass at their gate.
