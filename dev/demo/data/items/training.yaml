- title: "Live workshop: the new budget template"
  type: event
  owner: aiko
  participants: [maya, priya, gwen]
  modified: { days_ago: 3, time: "13:30" }
  acl: { organisation: true }
  paragraphs:
    - >-
      13 January, 11:00 to 12:00, online. Fill in a real sheet with Aiko, step by step. It will be
      recorded.

- title: "Webinar: food import rules from February"
  type: event
  owner: farid
  participants: [chloe, ingrid]
  modified: { days_ago: 6, time: "10:35" }
  acl: { organisation: true }
  paragraphs:
    - >-
      26 January, 10:00 to 10:45. For customers and account managers. Health certificates, notice
      periods and inspection charges.

- title: Managing a team budget
  type: course
  owner: daniel
  participants: [aiko]
  modified: { days_ago: 8, time: "10:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Four lessons, 90 minutes in all. Read a monthly report, tell a timing difference from an
      overspend, and build a forecast that you can defend.

- title: Dangerous goods refresher
  type: event
  owner: farid
  participants: [jonas, maya]
  modified: { days_ago: 9, time: "15:15" }
  acl: { organisation: true }
  paragraphs:
    - >-
      9 and 10 March, in Hull. Classification, labelling, segregation and documents, with the exam
      on the second afternoon.

- title: Electric forklift conversion
  type: course
  owner: jonas
  participants: [tomasz]
  modified: { days_ago: 11, time: "07:30" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      For licensed drivers moving from diesel. Charging, braking, and working near people who cannot
      hear you coming.

- title: First aid at work
  type: event
  owner: amara
  participants: [gwen]
  modified: { days_ago: 14, time: "11:40" }
  acl: { organisation: true }
  paragraphs:
    - >-
      16 to 18 February. Three days, eight places. We particularly need volunteers from the night
      shift and from Leeds.

- title: Giving useful feedback
  type: event
  owner: amara
  participants: [maya]
  modified: { days_ago: 20, time: "10:25" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - 28 January, 14:00 to 16:00. A practical session for managers ahead of the spring reviews.

- title: Negotiating with suppliers
  type: course
  owner: tomasz
  modified: { days_ago: 26, time: "13:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Prepare your alternatives, know your budget, and trade rather than concede. Three lessons and
      a practice call.

- title: Site safety induction
  type: course
  owner: jonas
  participants: [gwen]
  modified: { days_ago: 34, time: "08:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Required for every new starter before going on the dock. Walkways, vehicles, lifting and what
      to do when the alarm sounds. 40 minutes.

- title: Data protection essentials
  type: course
  owner: sam
  participants: [amara]
  modified: { days_ago: 41, time: "09:45" }
  acl: { organisation: true }
  paragraphs:
    - >-
      What counts as personal data, how long we keep it, and what to do in the first hour after a
      mistake. Repeat it every year.

- title: Freight basics
  type: course
  owner: maya
  participants: [farid]
  modified: { days_ago: 50, time: "14:20" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Containers, bills of lading, Incoterms and who pays for what. For any new starter from outside
      the industry. Six lessons.

- title: Spreadsheets beyond the basics
  type: course
  owner: aiko
  modified: { days_ago: 60, time: "16:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Lookups, pivot tables and charts, using our own shipment data. Five lessons of twenty minutes.
