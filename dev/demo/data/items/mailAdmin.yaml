- title: leeds@harbourline.example
  type: mailbox
  owner: sam
  participants: [gwen]
  modified: { days_ago: 2, time: "10:30" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - Reception mailbox for the Leeds office. An automatic reply gives the opening date.

- title: budget@harbourline.example
  type: mailbox
  owner: sam
  participants: [aiko, daniel]
  modified: { days_ago: 4, time: "09:00" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - Temporary mailbox for 2027 budget submissions. It closes on 5 February.

- title: quotes@harbourline.example
  type: mailbox
  owner: sam
  participants: [chloe, rosa]
  modified: { days_ago: 5, time: "16:08" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      Shared mailbox for the commercial team. 18.2 GB of 50 GB used. Three people can send from it.

- title: oliver@harbourline.example
  type: mailbox
  owner: sam
  participants: [oliver, amara]
  modified: { days_ago: 9, time: "17:05" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      Sign-in is suspended during a career break. New messages are forwarded to the operations team.

- title: customs@harbourline.example
  type: mailbox
  owner: sam
  participants: [farid, wei]
  modified: { days_ago: 12, time: "09:15" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      Shared mailbox for the customs desk. 41.7 GB of 100 GB used. Messages are kept for four years.

- title: Attachment filtering
  type: policy
  owner: sam
  modified: { days_ago: 15, time: "09:30" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - Quarantine executables, macros and password-protected archives. The size limit is 35 MB.

- title: invoices@harbourline.example
  type: mailbox
  owner: sam
  participants: [aiko, daniel]
  modified: { days_ago: 19, time: "14:00" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - Shared mailbox for supplier invoices. Attachments are forwarded to the accounts system.

- title: Sender authentication
  type: policy
  owner: sam
  modified: { days_ago: 22, time: "15:20" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      SPF and DKIM are in place for harbourline.example, and DMARC rejects failures. Keys are
      rotated every six months.

- title: External forwarding
  type: policy
  owner: sam
  modified: { days_ago: 37, time: "11:10" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      Automatic forwarding to outside addresses is blocked. An exception needs a director’s
      approval.

- title: Mail retention
  type: policy
  owner: sam
  modified: { days_ago: 63, time: "09:40" }
  acl: { directoryGroups: [it] }
  paragraphs:
    - >-
      Archive messages after two years and delete them after seven. A legal hold overrides deletion.
