- title: Operations budget 2027
  type: spreadsheet
  owner: maya
  participants: [daniel, jonas]
  modified: { days_ago: 1, time: "18:20" }
  acl: { directoryGroups: [leadership, finance] }
  paragraphs:
    - >-
      People £1,240,000. Premises £386,000. Equipment leases £142,000. Consumables £58,000. Training
      £24,000. Contingency £50,000.

- title: On-time delivery by lane
  type: spreadsheet
  owner: jonas
  participants: [maya]
  modified: { days_ago: 1, time: "07:55" }
  acl: { organisation: true }
  paragraphs:
    - Rotterdam 97.8%. Dunkirk 96.1%. Esbjerg 98.4%. Gothenburg 95.2%. Bergen 93.7%. Gdańsk 94.9%.

- title: Marketing budget 2027
  type: spreadsheet
  owner: priya
  participants: [daniel, maya]
  modified: { days_ago: 2, time: "14:55" }
  acl: { directoryGroups: [commercial, leadership] }
  paragraphs:
    - >-
      Events £84,000. Portal launch £52,000. Search advertising £46,000. Photography £18,000. Print
      £12,000, on hold until March.

- title: Sales pipeline
  type: spreadsheet
  owner: chloe
  participants: [rosa, priya]
  modified: { days_ago: 2, time: "10:45" }
  acl: { directoryGroups: [commercial, leadership] }
  paragraphs:
    - >-
      Pennine Cycles £640,000, shortlisted. Dales Dairy £210,000, quoted. Calder Textiles £155,000,
      first meeting. Ouse Timber £90,000, won.

- title: Cash flow forecast
  type: spreadsheet
  owner: daniel
  participants: [aiko]
  modified: { days_ago: 2, time: "08:10" }
  acl: { directoryGroups: [finance] }
  paragraphs:
    - >-
      Thirteen weeks. The low point is £310,000 in the week of 15 February, when duty and the Leeds
      deposit fall together.

- title: Leeds fit-out costs
  type: spreadsheet
  owner: gwen
  participants: [maya, daniel]
  modified: { days_ago: 3, time: "11:15" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      Partitions £38,500. Electrics and data £31,200. Furniture £27,900. Flooring £14,600. Kitchen
      £11,800. Remaining budget £12,000.

- title: Holiday planner
  type: spreadsheet
  owner: amara
  participants: [maya]
  modified: { days_ago: 3, time: "09:05" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Annual leave by team and week. At least two customs clerks and one shift lead must be in on
      every working day.

- title: 2027 budget template
  type: spreadsheet
  owner: aiko
  participants: [daniel]
  modified: { days_ago: 4, time: "09:40" }
  acl: { organisation: true }
  paragraphs:
    - One tab for each team. Enter monthly figures in the white cells.
    - >-
      People, premises, haulage, software, marketing, training, consumables. Last year’s actuals are
      in column C.

- title: Sailing schedule, first quarter
  type: spreadsheet
  owner: wei
  participants: [jonas]
  modified: { days_ago: 5, time: "08:25" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Rotterdam daily at 18:30. Dunkirk Tuesday and Friday. Esbjerg Monday, Wednesday and Saturday.
      Bergen Thursday. Bookings close four hours before departure.

- title: Haulier rate comparison
  type: spreadsheet
  owner: tomasz
  participants: [maya]
  modified: { days_ago: 6, time: "12:35" }
  acl: { directoryGroups: [operations, finance] }
  paragraphs:
    - >-
      Northgate, Wolds Transport and Eastway on twenty lanes. Northgate is cheapest on fourteen, and
      6% under budget overall.

- title: Budget against actuals, December
  type: spreadsheet
  owner: aiko
  participants: [daniel, maya]
  modified: { days_ago: 9, time: "17:30" }
  acl: { directoryGroups: [leadership, finance] }
  paragraphs:
    - >-
      Revenue £1,412,000, 3% ahead. Haulage £498,000, 1% under. Overtime £19,300, 24% over.
      Operating profit £118,000.

- title: Headcount plan
  type: spreadsheet
  owner: amara
  participants: [daniel, maya]
  modified: { days_ago: 12, time: "10:10" }
  acl: { directoryGroups: [leadership] }
  paragraphs:
    - >-
      Operations 52, customs 9, commercial 12, finance 6, people and IT 7. Four vacancies are in the
      budget from April, all in Leeds.

- title: Contract renewal calendar
  type: spreadsheet
  owner: tomasz
  participants: [maya, gwen]
  modified: { days_ago: 15, time: "14:05" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Haulage 31 March. Cleaning 15 April. Security 30 April. Customs software 1 June. Mobile phones
      12 September.

- title: Laptop and scanner inventory
  type: spreadsheet
  owner: sam
  modified: { days_ago: 18, time: "16:15" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      74 laptops, 38 handheld scanners, 9 label printers. Eleven scanners and six laptops are due
      for replacement.
