import { z } from "zod/v3";

// Validators for the API's objects that are kept on the device. Each record that uses one is
// declared with the generated type, so the compiler reports a field that is missing here.

const optionalText = z.nullable(z.string());

const appIdSchema = z.enum([
  "mail",
  "chat",
  "intranet",
  "docs",
  "sheets",
  "slides",
  "files",
  "meetings",
  "training",
  "mailAdmin",
]);

const itemTypeSchema = z.enum([
  "message",
  "file",
  "post",
  "document",
  "spreadsheet",
  "presentation",
  "image",
  "event",
  "recording",
  "course",
  "mailbox",
  "policy",
]);

export const timestampSchema = z.string().datetime({ offset: true });

export const sortOrderSchema = z.enum(["relevance", "newest"]);

export const profileSchema = z.object({
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    avatarUrl: optionalText,
    createdAt: timestampSchema,
    hasPassword: z.boolean(),
  }),
  membership: z.nullable(
    z.object({
      userId: z.string(),
      orgId: z.string(),
      role: z.enum(["member", "admin"]),
      status: z.enum(["active", "suspended"]),
    }),
  ),
  organisation: z.nullable(z.object({ id: z.string(), name: z.string(), domain: z.string() })),
});

export const suiteAppSchema = z.object({
  id: appIdSchema,
  name: z.string(),
  category: z.enum(["communication", "content", "collaboration", "admin"]),
  iconKey: appIdSchema,
  deepLinkScheme: optionalText,
  launchUrl: optionalText,
  storeUrl: optionalText,
  webUrl: z.string(),
  adminOnly: z.boolean(),
  itemTypes: z.array(itemTypeSchema),
});

export const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: optionalText,
  avatarUrl: optionalText,
});

export const filtersSchema = z.object({
  appIds: z.array(appIdSchema),
  contactIds: z.array(z.string()),
  dateRange: z.enum(["any", "d7", "d30", "custom"]),
  from: z.nullable(z.string().date()),
  to: z.nullable(z.string().date()),
  itemType: z.nullable(itemTypeSchema),
  ownedByMe: z.boolean(),
});

const highlightsSchema = z.array(z.object({ start: z.number(), end: z.number() }));

const searchItemSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  appId: appIdSchema,
  type: itemTypeSchema,
  title: z.string(),
  titleHighlights: highlightsSchema,
  snippet: z.string(),
  snippetHighlights: highlightsSchema,
  ownerId: z.string(),
  ownerName: z.string(),
  participantIds: z.array(z.string()),
  modifiedAt: timestampSchema,
  deepLink: optionalText,
  webUrl: optionalText,
  previewable: z.boolean(),
  fileSize: z.nullable(z.number()),
  mimeType: optionalText,
  thumbnailKey: optionalText,
  commentCount: z.nullable(z.number()),
});

export const searchResponseSchema = z.object({
  groups: z.array(
    z.object({
      appId: appIdSchema,
      matchCount: z.number(),
      hasMore: z.boolean(),
      items: z.array(searchItemSchema),
    }),
  ),
  contacts: z.array(contactSchema),
  correctedQuery: optionalText,
});

export const savedSearchSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  query: z.string(),
  filters: filtersSchema,
  contacts: z.array(contactSchema),
  createdAt: timestampSchema,
  lastRunAt: z.nullable(timestampSchema),
});

export const settingsValuesSchema = z.object({
  appOrder: z.array(appIdSchema),
  defaultAppId: z.union([appIdSchema, z.literal("all")]),
  highlight: z.boolean(),
  highlightColour: z.enum(["yellow", "blue", "green"]),
  perAppLimit: z.union([z.literal(3), z.literal(5), z.literal(10)]),
  keepHistory: z.boolean(),
});

export const settingsSchema = settingsValuesSchema.extend({
  userId: z.string(),
  updatedAt: timestampSchema,
});

export const feedbackRequestSchema = z.object({
  id: z.string(),
  category: z.enum(["bug", "idea", "other"]),
  message: z.string(),
  diagnostics: z.nullable(z.record(z.string(), z.string())),
  createdAt: timestampSchema,
});
