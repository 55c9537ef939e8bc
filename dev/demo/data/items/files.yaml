# An item with `report` becomes a PDF, and one with `illustration` becomes a PNG.

- title: Leeds floor plan.png
  type: image
  owner: gwen
  participants: [maya, helen]
  modified: { days_ago: 1, time: "14:50" }
  acl: { organisation: true }
  paragraphs:
    - The second floor at Granary Wharf, as agreed for the Leeds fit-out.
  illustration: floor_plan

- title: Q1 2027 budget.pdf
  type: file
  owner: daniel
  participants: [maya, aiko]
  modified: { days_ago: 2, time: "16:20" }
  acl: { organisation: true }
  report:
    summary: >-
      Prepared by Finance for the January board meeting. Spending stays within 2% of last quarter,
      with the Leeds fit-out as the one new line.
    chart: { Oct: 178, Nov: 226, Dec: 199, Jan: 262, Feb: 214, Mar: 162 }
    table:
      People: £412,000
      Premises: £96,500
      Marketing: £58,000
      Software: £31,200
      Leeds fit-out: £40,000
    sections:
      Assumptions: >-
        The chart shows monthly spending in thousands of pounds. The budget keeps hiring flat until
        April and assumes a fuel surcharge of 8.5%.

- title: Where the budget goes.png
  type: image
  owner: aiko
  participants: [daniel]
  modified: { days_ago: 3, time: "10:35" }
  acl: { organisation: true }
  paragraphs:
    - Each category’s share of the first quarter’s budget, for the all hands meeting.
  illustration: spending_chart

- title: Leeds fit-out budget.pdf
  type: file
  owner: gwen
  participants: [maya, daniel]
  modified: { days_ago: 4, time: "11:05" }
  acl: { directoryGroups: [leadership] }
  report:
    summary: >-
      We have committed £124,000 of the £136,000 budget. Refurbished furniture saved enough to pay
      for a second call booth.
    chart: { Partitions: 38.5, Electrics: 31.2, Furniture: 27.9, Flooring: 14.6, Kitchen: 11.8 }
    table:
      Approved: £136,000
      Committed: £124,000
      Paid so far: £71,400
      Remaining: £12,000
    sections:
      Risks: The carpet tiles are delayed at the port, and the fibre date is not yet guaranteed.

- title: Delivery performance, December.pdf
  type: file
  owner: maya
  participants: [jonas]
  modified: { days_ago: 5, time: "09:20" }
  acl: { organisation: true }
  report:
    summary: >-
      We delivered 2,480 containers in December, and 95.1% arrived on time. The storm accounts for
      two thirds of the late ones.
    chart: { Jul: 2510, Aug: 2290, Sep: 2760, Oct: 3040, Nov: 3180, Dec: 2480 }
    table:
      On time: 95.1%
      Average customs clearance: 2 h 10 min
      Damage claims: 3 claims
      Moved by rail: 22%
    sections:
      Next month: We start sending customers an automatic message whenever a vessel is delayed.

- title: North Sea routes.png
  type: image
  owner: priya
  participants: [wei]
  modified: { days_ago: 8, time: "15:10" }
  acl: { organisation: true }
  paragraphs:
    - Our six sea routes from Hull, for the website and the Multimodal stand.
  illustration: route_diagram

- title: Invoice 10482, Aire Interiors.pdf
  type: file
  owner: helen
  participants: [gwen, maya]
  modified: { days_ago: 9, time: "12:00" }
  acl: { directoryGroups: [finance] }
  report:
    summary: Second stage payment for work at Granary Wharf, Leeds, under purchase order 7731.
    table:
      Glazed partitions: £18,400
      Doors and ironmongery: £4,250
      First fix electrics: £9,100
      VAT at 20%: £6,350
      Total due: £38,100
    sections:
      Payment: Please pay within 30 days, quoting the invoice number.
      Retention: Five per cent of the contract is held until the snag list is complete.

- title: Customer survey 2026.pdf
  type: file
  owner: priya
  participants: [chloe]
  modified: { days_ago: 11, time: "12:45" }
  acl: { organisation: true }
  report:
    summary: >-
      Of 142 customers, 88% would recommend Harbourline. The chart shows the percentage who rate
      each part of our service as good or excellent.
    chart: { People: 94, Customs: 91, Timing: 86, Price: 72, Invoices: 68, Tracking: 41 }
    table:
      Would recommend us: 88%
      Use another forwarder too: 46%
      Want online quotes: 63%
    sections:
      What we will do: Live tracking moves to the top of the portal roadmap.

- title: Leeds lease summary.pdf
  type: file
  owner: ruth
  participants: [eleanor, maya]
  modified: { days_ago: 13, time: "12:38" }
  acl: { directoryGroups: [leadership] }
  report:
    summary: The main terms of the lease of the first and second floors at Granary Wharf.
    table:
      Term: 10 years
      Break option: After 5 years
      Annual rent: £78,000
      Rent-free period: 6 months
      Floor area: 310 square metres
    sections:
      Repairs: The tenant maintains the interior. The landlord maintains the structure and the lift.
      Alterations: Partitions need no consent, but must be removed when the lease ends.
      Notice: Using the break option takes six months’ notice in writing.

- title: Maas Trader at dawn.png
  type: image
  owner: priya
  modified: { days_ago: 16, time: "10:15" }
  acl: { organisation: true }
  paragraphs:
    - Cover artwork for the annual review.
  illustration: container_ship

- title: Emissions report 2026.pdf
  type: file
  owner: maya
  participants: [gwen, tomasz]
  modified: { days_ago: 19, time: "11:00" }
  acl: { organisation: true }
  report:
    summary: >-
      Our emissions fell by 11% to 3,420 tonnes of carbon dioxide, although we moved more freight
      than in any earlier year.
    chart: { "2022": 4310, "2023": 4180, "2024": 4020, "2025": 3840, "2026": 3420 }
    table:
      Road haulage: 2,610 tonnes
      Rail: 340 tonnes
      Warehouse and offices: 390 tonnes
      Business travel: 80 tonnes
    sections:
      This year: Electric forklifts are in the budget, and the board will consider solar panels.

- title: New starter handbook.pdf
  type: file
  owner: amara
  modified: { days_ago: 29, time: "09:45" }
  acl: { organisation: true }
  report:
    summary: Welcome to Harbourline. This page has what people most often ask in their first week.
    table:
      Pay day: The 25th
      Annual leave: 26 days
      Pension: 6% from us
      Office days: 3 a week
      IT help: Extension 200
    sections:
      Your buddy: Your buddy works in another team, and no question is too small for them.
      On the dock: Wear boots and hi-vis, keep to the green walkways, and put your phone away.
      If you are ill: Ring your manager before your shift starts, then go back to bed.

- title: Q4 2026 budget.pdf
  type: file
  owner: daniel
  participants: [aiko]
  modified: { days_ago: 96, time: "15:30" }
  acl: { organisation: true }
  report:
    summary: >-
      Prepared by Finance for the October board meeting. The budget allows for agency staff in the
      peak weeks before Christmas.
    chart: { Jul: 188, Aug: 171, Sep: 204, Oct: 181, Nov: 231, Dec: 213 }
    table:
      People: £431,000
      Premises: £98,000
      Marketing: £66,000
      Software: £30,000

- title: Harbourline logo.png
  type: image
  owner: priya
  modified: { days_ago: 120, time: "11:30" }
  acl: { organisation: true }
  paragraphs:
    - The logo on navy, for slides and signs.
  illustration: logo

- title: Bonus proposals.pdf
  type: file
  owner: amara
  participants: [daniel, eleanor]
  modified: { days_ago: 3, time: "17:40" }
  report:
    summary: Confidential. The proposed awards use £58,000 of the £60,000 bonus budget.
    table:
      Operations: £31,000
      Customs: £7,500
      Commercial: £11,000
      Finance, people and IT: £8,500
