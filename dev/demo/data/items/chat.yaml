- title: "#finance"
  type: message
  owner: aiko
  participants: [daniel, maya]
  modified: { days_ago: 0, time: "08:47" }
  acl: { organisation: true }
  paragraphs:
    - budget review moved to 2 pm, same link

- title: "#operations"
  type: message
  owner: jonas
  participants: [maya]
  modified: { days_ago: 0, time: "07:32" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - Maas Trader is alongside. First boxes should be off by nine, reefers first.

- title: "#general"
  type: message
  owner: amara
  modified: { days_ago: 1, time: "16:05" }
  acl: { organisation: true }
  paragraphs:
    - Cake in the Hull kitchen for Farid’s ten years at Harbourline 🎉

- title: "#leeds-move"
  type: message
  owner: gwen
  participants: [maya, sam]
  modified: { days_ago: 1, time: "15:12" }
  acl: { sourceGroups: [leeds-move] }
  paragraphs:
    - >-
      Site visit done. The Leeds fit-out is two days ahead, and the meeting rooms have doors at
      last.

- title: Daniel Reyes, Maya Okafor
  type: message
  owner: maya
  participants: [daniel]
  modified: { days_ago: 1, time: "12:44" }
  paragraphs:
    - Yes, come and find me in bay 3. Bring a hi-vis.

- title: Daniel Reyes, Maya Okafor
  type: message
  owner: daniel
  participants: [maya]
  modified: { days_ago: 1, time: "12:40" }
  paragraphs:
    - Have you got ten minutes after lunch? One question on the forklift numbers.

- title: "#customs"
  type: message
  owner: farid
  participants: [wei]
  modified: { days_ago: 1, time: "09:18" }
  acl: { organisation: true }
  paragraphs:
    - >-
      The declaration service is slow this morning. Entries are going through, so please don’t
      resubmit.

- title: "#sales"
  type: message
  owner: chloe
  participants: [priya, rosa]
  modified: { days_ago: 2, time: "17:01" }
  acl: { organisation: true }
  paragraphs:
    - Pennine Cycles have shortlisted us! Site visit on the 21st.

- title: Snag list.docx
  type: file
  owner: gwen
  participants: [maya, sam]
  modified: { days_ago: 2, time: "16:30" }
  acl: { sourceGroups: [leeds-move] }
  paragraphs:
    - >-
      Second floor, Leeds: kitchen tap drips, two blinds missing, floor box 14 has no power, scuffed
      paint by the lift.

- title: "#it-help"
  type: message
  owner: sam
  participants: [gwen]
  modified: { days_ago: 2, time: "11:36" }
  acl: { organisation: true }
  paragraphs:
    - The warehouse Wi-Fi is back. A reach truck had clipped the access point in aisle 9.

- title: "#operations"
  type: message
  owner: maya
  participants: [jonas, farid]
  modified: { days_ago: 2, time: "08:15" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      Gale warning for tonight. Please get the empties stacked no more than three high before you
      go.

- title: "#operations"
  type: message
  owner: farid
  participants: [maya]
  modified: { days_ago: 3, time: "16:02" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - HBL-20417 is released 🙌 Collection is at seven tomorrow.

- title: "#marketing"
  type: message
  owner: priya
  participants: [chloe]
  modified: { days_ago: 3, time: "14:22" }
  acl: { organisation: true }
  paragraphs:
    - >-
      The portal roadmap is in Presentations. Comments by Friday, please, especially on what is
      missing.

- title: "#leeds-move"
  type: message
  owner: sam
  participants: [gwen]
  modified: { days_ago: 3, time: "12:25" }
  acl: { sourceGroups: [leeds-move] }
  paragraphs:
    - Fibre is booked for the 26th. I’ll bring a 5G router in case it slips.

- title: "#payroll"
  type: message
  owner: aiko
  participants: [daniel, amara]
  modified: { days_ago: 3, time: "10:10" }
  acl: { sourceGroups: [payroll] }
  paragraphs:
    - January payroll is drafted. The bonus budget is not in it yet.

- title: Maya Okafor, Priya Nair
  type: message
  owner: priya
  participants: [maya]
  modified: { days_ago: 4, time: "13:33" }
  paragraphs:
    - Could I borrow a driver and a clean lorry for the photo shoot next week?

- title: "#general"
  type: message
  owner: gwen
  modified: { days_ago: 4, time: "08:50" }
  acl: { organisation: true }
  paragraphs:
    - The north car park is being gritted. Please use the dock road entrance until ten.

- title: "#customs"
  type: message
  owner: wei
  participants: [farid]
  modified: { days_ago: 4, time: "07:58" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Certificates of origin for the Ningbo shipment are in Files. The originals arrive by courier
      tomorrow.

- title: "#it-help"
  type: message
  owner: sam
  participants: [rosa]
  modified: { days_ago: 5, time: "16:09" }
  acl: { organisation: true }
  paragraphs:
    - I’ve just added you. Close Mail and open it again, and it will be under your own inbox.

- title: "#it-help"
  type: message
  owner: rosa
  participants: [sam]
  modified: { days_ago: 5, time: "16:04" }
  acl: { organisation: true }
  paragraphs:
    - How do I get the shared quotes mailbox on my phone?

- title: "#operations"
  type: message
  owner: tomasz
  participants: [maya, jonas]
  modified: { days_ago: 5, time: "15:29" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - New pallet wrap arrives on Thursday. Use up the old rolls first.

- title: "#people"
  type: message
  owner: amara
  participants: [maya]
  modified: { days_ago: 5, time: "10:47" }
  acl: { organisation: true }
  paragraphs:
    - >-
      We still need a buddy for one new starter in February. It is about an hour a week, and lunch
      is on us.

- title: Loading bay rota.xlsx
  type: file
  owner: jonas
  participants: [maya]
  modified: { days_ago: 6, time: "16:45" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      Early, late and night shifts for bays 1 to 6, with a first aider and a forklift driver on
      each.

- title: "#safety"
  type: message
  owner: jonas
  modified: { days_ago: 6, time: "09:02" }
  acl: { organisation: true }
  paragraphs:
    - 200 days without a lost-time accident. Thank you, and keep reporting the near misses.

- title: "#leeds-move"
  type: message
  owner: amara
  participants: [maya, gwen]
  modified: { days_ago: 7, time: "11:20" }
  acl: { sourceGroups: [leeds-move] }
  paragraphs:
    - Fourteen people have asked to be based in Leeds, and six want to split their week.

- title: "#sales"
  type: message
  owner: maya
  participants: [chloe]
  modified: { days_ago: 8, time: "15:58" }
  acl: { organisation: true }
  paragraphs:
    - We can, on a flat rack. Send Jonas the drawings and allow ten days for the road permit.

- title: "#sales"
  type: message
  owner: chloe
  participants: [maya]
  modified: { days_ago: 8, time: "15:45" }
  acl: { organisation: true }
  paragraphs:
    - Does anyone know whether we can take an out-of-gauge wind turbine hub to Esbjerg?

- title: "#random"
  type: message
  owner: farid
  modified: { days_ago: 9, time: "12:31" }
  acl: { organisation: true }
  paragraphs:
    - There is a seal in the lock again. He has no paperwork.

- title: "#finance"
  type: message
  owner: daniel
  participants: [aiko]
  modified: { days_ago: 10, time: "17:15" }
  acl: { organisation: true }
  paragraphs:
    - December is closed, two days sooner than last year. Well done, Aiko.

- title: Aiko Tanaka, Maya Okafor
  type: message
  owner: aiko
  participants: [maya]
  modified: { days_ago: 11, time: "10:26" }
  paragraphs:
    - Your Rotterdam expense claim is missing the hotel receipt. A photo is fine.

- title: Maya Okafor, Sam Whitfield
  type: message
  owner: sam
  participants: [maya]
  modified: { days_ago: 12, time: "14:18" }
  paragraphs:
    - >-
      Your new phone is on your desk. Sign in to Ninefold first and it will point you to the other
      apps.

- title: "#general"
  type: message
  owner: eleanor
  modified: { days_ago: 13, time: "13:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      It’s official: we have signed the Leeds lease. More on the intranet this afternoon.

- title: "#operations"
  type: message
  owner: jonas
  participants: [maya]
  modified: { days_ago: 13, time: "06:48" }
  acl: { directoryGroups: [operations] }
  paragraphs:
    - >-
      The bridge is closed to high-sided vehicles. Immingham runs are going round by Goole, so add
      an hour.

- title: "#customs"
  type: message
  owner: aiko
  participants: [farid]
  modified: { days_ago: 15, time: "09:40" }
  acl: { organisation: true }
  paragraphs:
    - 横浜からの請求書が届きました。The Yokohama invoice is here, so the entry can go in.

- title: "#marketing"
  type: message
  owner: chloe
  participants: [priya]
  modified: { days_ago: 16, time: "11:37" }
  acl: { organisation: true }
  paragraphs:
    - The ship on the annual review cover is lovely. Can we have it printed for reception?

- title: "#safety"
  type: message
  owner: gwen
  participants: [jonas]
  modified: { days_ago: 18, time: "14:10" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Fire drill result: everyone out in 3 minutes 10. The bay 5 door sticks and is being fixed.

- title: "#random"
  type: message
  owner: priya
  modified: { days_ago: 22, time: "12:05" }
  acl: { organisation: true }
  paragraphs:
    - Five-a-side is back on Wednesdays. We need a goalkeeper, or anyone who owns gloves.
