- title: Q1 budget sign-off
  type: message
  owner: daniel
  participants: [maya, priya, eleanor]
  modified: { days_ago: 0, time: "09:12" }
  paragraphs:
    - >-
      Maya, thanks for turning this round so quickly. As agreed, the revised budget keeps hiring
      flat and moves £40k to the Leeds fit-out.
    - I need your approval by Wednesday so that it can go into the board pack.

- title: "Leeds fit-out: week 3 update"
  type: message
  owner: helen
  participants: [maya, gwen]
  modified: { days_ago: 0, time: "08:05" }
  paragraphs:
    - >-
      Partitions on the second floor are up and the electricians start on Monday. The carpet tiles
      are held at Immingham, which I gather you may be able to help with.

- title: "Vessel delay: Maas Trader now due 06:00 tomorrow"
  type: message
  owner: pieter
  participants: [maya, jonas, farid]
  modified: { days_ago: 1, time: "17:48" }
  paragraphs:
    - >-
      High winds closed the Maasvlakte for nine hours. Your 14 containers are on board, and the
      three reefers have stayed at temperature throughout.

- title: "Approval needed: forklift lease"
  type: message
  owner: daniel
  participants: [maya, tomasz]
  modified: { days_ago: 1, time: "14:20" }
  paragraphs:
    - >-
      Tomasz has two quotes for the electric forklifts. The five-year lease is £610 a month cheaper.
      Can you give your approval today? The price is held until Friday.

- title: "New starter on Monday: Rosa Delgado"
  type: message
  owner: amara
  participants: [maya, sam, chloe]
  modified: { days_ago: 1, time: "10:02" }
  paragraphs:
    - >-
      Rosa joins the commercial team on Monday. Her laptop and pass are ready. Maya, could you take
      her round the warehouse at 11? Every new starter says it is the best part of the week.

- title: "Re: Marketing budget 2027"
  type: message
  owner: priya
  participants: [maya, daniel]
  modified: { days_ago: 2, time: "15:31" }
  paragraphs:
    - Agreed on events. Can we hold the print budget until March?

- title: "Fjordline Foods: January volumes"
  type: message
  owner: ingrid
  participants: [maya, chloe]
  modified: { days_ago: 2, time: "11:14" }
  paragraphs:
    - >-
      We expect 42 reefers of salmon this month, rising to 60 before Easter. Please confirm that you
      have the plug-in points for them at King George Dock.

- title: Rail slots to Birmingham
  type: message
  owner: callum
  participants: [maya, tomasz]
  modified: { days_ago: 2, time: "09:48" }
  paragraphs:
    - >-
      Two more wagons are free on the Tuesday and Thursday trains from February. Shall I hold them
      for you until the end of next week?

- title: Customs hold on HBL-20417 lifted
  type: message
  owner: farid
  participants: [maya, jonas]
  modified: { days_ago: 3, time: "16:40" }
  paragraphs:
    - >-
      The commodity code was right after all. Border Force released the container at 15:55 and the
      haulier collects at seven tomorrow. No storage charges.

- title: Fibre installation date for Leeds
  type: message
  owner: helen
  participants: [sam, gwen]
  modified: { days_ago: 3, time: "12:10" }
  paragraphs:
    - >-
      The wayleave is signed and the engineer is booked for the 26th. The comms room will be painted
      and locked by then.

- title: Réunion équipe Dunkerque
  type: message
  owner: chloe
  participants: [maya, jonas]
  modified: { days_ago: 3, time: "09:25" }
  paragraphs:
    - >-
      Bonjour à tous, la réunion avec l’équipe de Dunkerque est confirmée pour jeudi à 10 h. À
      l’ordre du jour : les tarifs, les horaires d’été et les formalités douanières.

- title: "Tender shortlist: Pennine Cycles"
  type: message
  owner: chloe
  participants: [maya, priya, eleanor]
  modified: { days_ago: 4, time: "17:22" }
  paragraphs:
    - >-
      We are down to the last two. They want to visit the warehouse and meet whoever would run their
      account. Is the 21st possible?

- title: Planned maintenance on Sunday
  type: message
  owner: sam
  modified: { days_ago: 4, time: "15:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Mail and Files will be read-only from 07:00 to 09:00 while we upgrade storage. Team Chat and
      the customs system are not affected.

- title: "Salary review: confidential"
  type: message
  owner: amara
  participants: [daniel, eleanor]
  modified: { days_ago: 4, time: "11:30" }
  paragraphs:
    - >-
      The proposed rises average 3.8% and fit within the pay budget. Please do not forward this
      before the letters go out.

- title: Supplier renewal terms
  type: message
  owner: tomasz
  participants: [maya, daniel]
  modified: { days_ago: 5, time: "13:07" }
  paragraphs:
    - >-
      Northgate have come back with their final offer for haulage, and it comes in 6% under budget
      if we sign for two years.

- title: Roadmap for the customer portal
  type: message
  owner: priya
  participants: [maya, sam, chloe]
  modified: { days_ago: 5, time: "09:44" }
  paragraphs:
    - >-
      Live tracking is first on the roadmap, then online quotes in May. I would like operations to
      review the screens before we show them to customers.

- title: "Re: Overtime in December"
  type: message
  owner: aiko
  participants: [maya, daniel]
  modified: { days_ago: 6, time: "16:12" }
  paragraphs:
    - >-
      Warehouse overtime finished £3,800 over budget, nearly all of it in the week of the storm. I
      have coded it to weather disruption so that it does not distort the forecast.

- title: Furniture quote for Leeds
  type: message
  owner: gwen
  participants: [maya, helen]
  modified: { days_ago: 6, time: "10:30" }
  paragraphs:
    - >-
      Refurbished desks would keep us within budget and arrive three weeks sooner than new ones. I
      have put a sample in the Hull reception if you want to try it.

- title: Mailbox storage is at 90%
  type: message
  owner: sam
  participants: [chloe]
  modified: { days_ago: 6, time: "08:30" }
  paragraphs:
    - >-
      Your mailbox is close to its 50 GB quota. I can turn on the archive for anything older than
      two years, and it stays searchable.

- title: "Travel approval: Rotterdam, 18 to 20 January"
  type: message
  owner: daniel
  participants: [maya, jonas]
  modified: { days_ago: 7, time: "12:15" }
  paragraphs:
    - >-
      You have my approval for both of you. Please take the overnight ferry rather than flying, as
      the travel budget is tight until April.

- title: Apprenticeship places for September
  type: message
  owner: amara
  participants: [maya, farid]
  modified: { days_ago: 8, time: "14:52" }
  paragraphs:
    - >-
      The college can offer us three places on the freight forwarding apprenticeship. The levy
      covers the fees, so only the wages would come from your budget.

- title: Audit fieldwork dates
  type: message
  owner: ruth
  participants: [daniel, aiko]
  modified: { days_ago: 8, time: "10:15" }
  paragraphs:
    - >-
      We plan to be with you for the week of 22 February. Please have the bank reconciliations and
      the fixed asset register ready.

- title: Printer fault OPS-4417
  type: message
  owner: sam
  participants: [maya, gwen]
  modified: { days_ago: 9, time: "14:26" }
  paragraphs:
    - >-
      The label printer in bay 2 has a new print head and is back in service. I have closed the
      ticket. Reopen it if the barcodes fade again.

- title: Scanner replacement
  type: message
  owner: sam
  participants: [maya, tomasz]
  modified: { days_ago: 9, time: "11:03" }
  paragraphs:
    - >-
      Eleven of the handheld scanners no longer get security updates. Replacing them costs £7,150,
      which the IT budget can absorb if we defer the meeting room screens.

- title: Thank you for a remarkable year
  type: message
  owner: eleanor
  modified: { days_ago: 10, time: "16:00" }
  acl: { organisation: true }
  paragraphs:
    - >-
      We moved 31,400 containers in 2026, our most ever, and 96% arrived on time. We also ended the
      year on budget. Thank you, all of you. Enjoy the break.

- title: Northgate rate card 2027.pdf
  type: file
  owner: callum
  participants: [maya, tomasz]
  modified: { days_ago: 11, time: "09:36" }
  paragraphs:
    - >-
      Haulage rates from Hull and Immingham. Leeds £285, Sheffield £310, Manchester £395, Birmingham
      £470. The first two hours of waiting time are free.

- title: Fuel surcharge from February
  type: message
  owner: callum
  participants: [maya, tomasz]
  modified: { days_ago: 11, time: "09:35" }
  paragraphs:
    - >-
      Diesel has eased, so our surcharge falls from 9.5% to 8% on 1 February. For your budget, I
      would assume 8.5% across the year.

- title: Proof of delivery HBL-20391.pdf
  type: file
  owner: callum
  participants: [maya, jonas]
  modified: { days_ago: 12, time: "17:20" }
  paragraphs:
    - >-
      Delivered to Pennine Cycles, Halifax, at 14:32. 22 pallets received in good condition. Seal
      number 884120 intact.

- title: "Re: Warehouse roof survey"
  type: message
  owner: gwen
  participants: [maya, daniel]
  modified: { days_ago: 12, time: "15:18" }
  paragraphs:
    - >-
      The surveyor found two failed skylights above bay 4 and nothing structural. Repairs are about
      £5,400, inside the maintenance budget.

- title: "Leeds lease: signed copy"
  type: message
  owner: ruth
  participants: [maya, eleanor]
  modified: { days_ago: 13, time: "12:41" }
  paragraphs:
    - >-
      The landlord countersigned this morning. The lease runs for ten years with a break at five,
      and the first six months are rent free.

- title: "Multimodal stand: go or no go?"
  type: message
  owner: priya
  participants: [maya, chloe, daniel]
  modified: { days_ago: 14, time: "10:22" }
  paragraphs:
    - >-
      The organisers need an answer this month. A corner stand takes a third of the events budget,
      but last year it brought us Fjordline.

- title: "Phishing: fake delivery notices"
  type: message
  owner: sam
  modified: { days_ago: 15, time: "09:05" }
  acl: { organisation: true }
  paragraphs:
    - >-
      Several of us have had messages about an unpaid customs fee. They are not from HMRC. Use the
      Report button and do not open the attachment.

- title: Your payslip for December
  type: message
  owner: aiko
  participants: [maya]
  modified: { days_ago: 15, time: "08:00" }
  paragraphs:
    - >-
      Your payslip is ready in the payroll portal. It includes the expenses that you claimed for the
      Dunkirk trip.

- title: Purchase approval limits
  type: message
  owner: daniel
  participants: [maya, priya, amara, chloe]
  modified: { days_ago: 16, time: "09:10" }
  paragraphs:
    - >-
      From January, team leads can give approval for anything up to £5,000 that is already in their
      budget. Above that, it comes to me with two quotes.

- title: Agency staff for peak season
  type: message
  owner: jonas
  participants: [maya, amara]
  modified: { days_ago: 17, time: "13:55" }
  paragraphs:
    - >-
      I would like six agency pickers for the four weeks before Easter. That is two more than the
      budget assumes, but we paid more than that in overtime last spring.

- title: "Re: Damaged pallets on HBL-20388"
  type: message
  owner: ingrid
  participants: [maya, jonas]
  modified: { days_ago: 18, time: "13:12" }
  paragraphs:
    - >-
      Thank you for the photographs and the quick credit note. We consider the matter closed, and
      the new corner boards seem to be working.

- title: "Insurance renewal: cargo and liability"
  type: message
  owner: tomasz
  participants: [maya, daniel]
  modified: { days_ago: 19, time: "11:27" }
  paragraphs:
    - >-
      The broker quotes a 4% rise against the 7% in the budget. Our claims record helped. The excess
      on temperature-controlled cargo goes up to £2,500.

- title: 上海办事处：春节船期安排
  type: message
  owner: wei
  participants: [maya, farid]
  modified: { days_ago: 20, time: "07:50" }
  paragraphs:
    - 春节期间工厂停工两周。请在周五前提交预算报告和订舱计划。
    - >-
      In short: factories close for two weeks at Lunar New Year, so bookings from Shanghai are due
      by Friday.

- title: "Re: Customs software licences"
  type: message
  owner: farid
  participants: [maya, sam]
  modified: { days_ago: 21, time: "15:09" }
  paragraphs:
    - >-
      We need four more seats once Leeds opens. The vendor will add them at the current price if we
      order before March, so the total does not change.

- title: Year-end accruals
  type: message
  owner: aiko
  participants: [maya, priya, amara, gwen]
  modified: { days_ago: 23, time: "10:45" }
  paragraphs:
    - >-
      Please send me anything that has been ordered but not yet invoiced. Whatever I do not hear
      about will land in next year’s budget.

- title: Approval for the spring open day
  type: message
  owner: daniel
  participants: [maya, priya]
  modified: { days_ago: 24, time: "15:20" }
  paragraphs:
    - >-
      Happy to give my approval. Please check with the insurers before any children go near a crane.

- title: "Christmas party: final numbers"
  type: message
  owner: amara
  modified: { days_ago: 25, time: "12:30" }
  acl: { organisation: true }
  paragraphs:
    - >-
      We are 84 for dinner at the Guildhall. There is enough left in the budget for taxis home, so
      please leave the car behind.

- title: "Solar panels: payback estimate"
  type: message
  owner: gwen
  participants: [maya, daniel, eleanor]
  modified: { days_ago: 27, time: "14:14" }
  paragraphs:
    - >-
      A 180 kW array on the warehouse would pay for itself in six years. It is too large for the
      premises budget, so it would need its own board paper.

- title: "Re: Demurrage charges in November"
  type: message
  owner: jonas
  participants: [maya, aiko]
  modified: { days_ago: 30, time: "16:37" }
  paragraphs:
    - >-
      We paid £2,900 against a budget of £1,500. Two thirds of it was one customer’s late paperwork,
      and Chloé has agreed to recharge it.

- title: Dangerous goods refresher
  type: message
  owner: amara
  participants: [maya, farid, jonas]
  modified: { days_ago: 33, time: "09:58" }
  paragraphs:
    - >-
      Nine certificates expire in March. Bringing the trainer on site is half the price of sending
      people away, and leaves some training budget for first aid.

- title: Board actions from November
  type: message
  owner: eleanor
  participants: [maya, daniel, priya, chloe]
  modified: { days_ago: 38, time: "17:05" }
  paragraphs:
    - >-
      Three actions for us: a first draft of the budget by mid-December, a decision on Leeds, and a
      plan to rely less on our two largest customers.

- title: Pallet wrap trial
  type: message
  owner: tomasz
  participants: [maya, jonas]
  modified: { days_ago: 44, time: "11:41" }
  paragraphs:
    - >-
      The thinner film held on every load and used 28% less plastic. Switching would take about
      £4,000 a year off the consumables budget.

- title: "Re: Night shift pilot"
  type: message
  owner: jonas
  participants: [maya, amara]
  modified: { days_ago: 52, time: "08:20" }
  has_links: false
  paragraphs:
    - >-
      After six weeks, morning dispatches leave 50 minutes earlier. Wages are slightly above budget,
      but we have had no waiting charges at all.

- title: First thoughts on a Leeds office
  type: message
  owner: eleanor
  participants: [maya, daniel]
  modified: { days_ago: 75, time: "18:12" }
  has_links: false
  paragraphs:
    - >-
      A third of our customers are now in West Yorkshire, and so are most of the people we fail to
      hire. Could you two sketch a budget for twenty desks?
