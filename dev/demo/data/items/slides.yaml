- title: "Board update: January"
  type: presentation
  owner: eleanor
  participants: [daniel, maya]
  modified: { days_ago: 1, time: "15:40" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      2026 in review. Revenue up 9% to £16.4m. The 2027 budget. Leeds: on time for 1 March. Customer
      concentration. Decisions for today.

- title: Customer portal roadmap
  type: presentation
  owner: priya
  participants: [sam, chloe]
  modified: { days_ago: 3, time: "14:15" }
  acl: { organisation: true }
  paragraphs:
    - >-
      March: live tracking. May: online quotes. July: customs documents in one place. October:
      emissions for each shipment.

- title: "All hands: the year ahead"
  type: presentation
  owner: eleanor
  participants: [maya, priya, daniel]
  modified: { days_ago: 5, time: "12:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      What we achieved. What customers told us. Leeds. Where the budget goes. Three things that each
      of us can do. Questions.

- title: Pennine Cycles pitch
  type: presentation
  owner: chloe
  participants: [priya, maya]
  modified: { days_ago: 7, time: "17:45" }
  acl: { directoryGroups: [commercial, leadership] }
  paragraphs:
    - >-
      Your bikes, in dealers’ hands four days sooner. The route. Bonded storage and your cash flow.
      Your team. The first ninety days.

- title: "Board paper: warehouse solar panels"
  type: presentation
  owner: maya
  participants: [gwen, daniel]
  modified: { days_ago: 12, time: "16:10" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      A 180 kW array for £148,000. It supplies 46% of our electricity and pays back in six years.
      Buy, lease or wait: we recommend buying.

- title: "2027 budget: first draft"
  type: presentation
  owner: daniel
  participants: [aiko, maya]
  modified: { days_ago: 18, time: "11:30" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      Revenue of £17.8m at an 8.5% margin. Where the growth comes from. What Leeds costs. Three
      risks: fuel, the euro and one large tender. Next steps before the board meets.

- title: Leeds office design
  type: presentation
  owner: helen
  participants: [gwen, maya]
  modified: { days_ago: 24, time: "13:20" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Floor plans, daylight and materials. Quiet desks to the north, meeting rooms by the lift, and
      the kitchen overlooking the canal.

- title: Welcome to Harbourline
  type: presentation
  owner: amara
  modified: { days_ago: 28, time: "09:30" }
  acl: { organisation: true }
  paragraphs:
    - >-
      For every new starter: who we are, how a container gets from Ningbo to Halifax, who to ask,
      and where to find the good coffee.

- title: Fjordline quarterly review
  type: presentation
  owner: chloe
  participants: [ingrid, maya]
  modified: { days_ago: 32, time: "11:10" }
  acl: { directoryGroups: [commercial, operations] }
  paragraphs:
    - >-
      128 reefers delivered, 98% on time, one damage claim. Easter capacity. The new health
      certificate rules.

- title: "Night shift pilot: findings"
  type: presentation
  owner: jonas
  participants: [maya]
  modified: { days_ago: 36, time: "10:50" }
  acl: { directoryGroups: [operations, leadership] }
  paragraphs:
    - >-
      Dispatch is 50 minutes earlier. Waiting charges fell to zero. Seven of eight volunteers want
      to continue. What we would change.

- title: Security awareness briefing
  type: presentation
  owner: sam
  modified: { days_ago: 45, time: "14:30" }
  acl: { organisation: true }
  paragraphs:
    - >-
      How invoice fraud works. Three real messages that we received. Why we ring back before
      changing bank details.

- title: Rail or road?
  type: presentation
  owner: maya
  participants: [tomasz]
  modified: { days_ago: 58, time: "15:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Cost, time and carbon for our five busiest inland lanes. Rail wins beyond 120 miles when we
      can fill twelve wagons.
