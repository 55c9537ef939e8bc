- title: Budget review
  type: event
  owner: daniel
  participants: [maya, aiko, priya]
  modified: { days_ago: 0, time: "08:45" }
  paragraphs:
    - >-
      Today, 14:00 to 15:00, Humber room and online. We go through operations and marketing line by
      line. Please update your sheet beforehand.

- title: Operations stand-up
  type: event
  owner: maya
  participants: [jonas, farid, wei]
  modified: { days_ago: 0, time: "07:15" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      Every weekday at 07:30, by the planning wall. Vessels due, customs holds, drivers and weather.

- title: "Leeds fit-out: weekly check-in"
  type: event
  owner: gwen
  participants: [maya, helen, sam]
  modified: { days_ago: 1, time: "09:30" }
  paragraphs:
    - >-
      Mondays, 10:00 to 10:30. Progress, the snag list, spending against budget, and the date for
      moving in.

- title: "Maya and Jonas: one to one"
  type: event
  owner: maya
  participants: [jonas]
  modified: { days_ago: 2, time: "12:00" }
  paragraphs:
    - >-
      Every other Wednesday at 15:00. Peak season staffing, the shift lead vacancy, and Jonas’s
      management course.

- title: New starter lunch
  type: event
  owner: amara
  participants: [rosa, maya, eleanor]
  modified: { days_ago: 2, time: "09:10" }
  acl: { organisation: true }
  paragraphs:
    - >-
      First Friday of the month, 12:30, in the canteen. Come and meet the people who have just
      joined.

- title: Pennine Cycles site visit
  type: event
  owner: chloe
  participants: [maya, jonas, rosa]
  modified: { days_ago: 3, time: "16:25" }
  paragraphs:
    - >-
      21 January, 11:00 to 14:00. Warehouse tour, the bonded store, then lunch. Four visitors need
      boots and hi-vis.

- title: Finance drop-in hours
  type: event
  owner: aiko
  participants: [daniel]
  modified: { days_ago: 4, time: "10:20" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Tuesdays and Thursdays, 14:00 to 16:00. Bring your draft budget and any questions. No need to
      book.

- title: All hands, January
  type: recording
  owner: eleanor
  participants: [daniel, priya, maya]
  modified: { days_ago: 5, time: "13:05" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Recording, 48 minutes. Eleanor on the year ahead, Daniel on the budget, Maya on Leeds, and
      twenty minutes of questions.

- title: Northgate renewal negotiation
  type: event
  owner: tomasz
  participants: [maya, callum]
  modified: { days_ago: 5, time: "11:05" }
  paragraphs:
    - 14 January, 13:30 to 15:00, at Northgate’s depot. Rates, waiting time and tracking data.

- title: Board meeting
  type: event
  owner: eleanor
  participants: [daniel, maya]
  modified: { days_ago: 6, time: "13:00" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      4 February, 10:00 to 13:00. Approval of the 2027 budget, the solar panel paper and the audit
      plan.

- title: Rotterdam terminal visit
  type: event
  owner: pieter
  participants: [maya, jonas]
  modified: { days_ago: 7, time: "14:40" }
  paragraphs:
    - >-
      19 January, 09:00 to 16:00, Maasbrug Terminal. Bring your passport for the gate. We will see
      the new reefer stacks and discuss summer slots.

- title: Pay review calibration
  type: event
  owner: amara
  participants: [daniel, eleanor]
  modified: { days_ago: 8, time: "09:00" }
  paragraphs:
    - 12 January, 09:00 to 11:00. Private. Final ratings, and how to share the remaining budget.

- title: Portal demonstration
  type: recording
  owner: priya
  participants: [sam, chloe]
  modified: { days_ago: 10, time: "15:50" }
  acl: { organisation: true }
  paragraphs:
    - Recording, 22 minutes. A first look at live tracking, and what comes next on the roadmap.

- title: Storm debrief
  type: recording
  owner: maya
  participants: [jonas, gwen, farid]
  modified: { days_ago: 23, time: "11:45" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      Recording, 35 minutes. What went well when the port closed, and why some customers heard the
      news from the radio first.
