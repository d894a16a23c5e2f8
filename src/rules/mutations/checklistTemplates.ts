import type { MutationDescription } from '../../types/outbox';
import type { RecordChange } from '../../types/records';
import type {
  ChecklistItem,
  ChecklistItemInput,
  ChecklistTemplate,
} from '../../types/tasks';
import {
  patchRecord,
  putRecord,
  type EntityMutationDefinitions,
  type RecordReader,
} from './definition';

function buildItem(input: ChecklistItemInput): ChecklistItem {
  return {
    ...input,
    required: input.required ?? false,
    min: input.min ?? null,
    max: input.max ?? null,
    unit: input.unit ?? '',
  };
}

function putTemplateWithVersion(
  template: ChecklistTemplate,
  createdAt: string,
): RecordChange[] {
  return [
    ...putRecord('checklistTemplate', template),
    ...putRecord('checklistVersion', {
      id: template.versionId,
      templateId: template.id,
      version: template.version,
      items: template.items,
      createdAt,
    }),
  ];
}

function createDescriber(verb: string) {
  return (
    { id, name }: { id: string; name?: string },
    records: RecordReader,
  ): MutationDescription => {
    const templateName = name ?? records.get('checklistTemplate', id)?.name;
    return {
      title: templateName
        ? `${verb} checklist: ${templateName}`
        : `${verb} checklist`,
    };
  };
}

export const checklistTemplateMutations: EntityMutationDefinitions<'checklistTemplate'> =
  {
    'checklistTemplate.create': {
      reduce({ id, name, items }, { records, userId, at }) {
        const user = records.get('user', userId);
        if (!user || records.get('checklistTemplate', id)) {
          return [];
        }
        const template = {
          id,
          orgId: user.orgId,
          name,
          version: 1,
          versionId: id,
          items: items.map(buildItem),
          createdAt: at,
          archivedAt: null,
        };
        return putTemplateWithVersion(template, at);
      },
      describe: createDescriber('Add'),
    },

    'checklistTemplate.update': {
      reduce({ id, name, items }, { records, mutation, at }) {
        const template = records.get('checklistTemplate', id);
        if (!template || records.get('checklistVersion', mutation.id)) {
          return [];
        }
        if (items === undefined) {
          return patchRecord(records, 'checklistTemplate', id, { name });
        }
        const nextTemplate = {
          ...template,
          name: name ?? template.name,
          version: template.version + 1,
          versionId: mutation.id,
          items: items.map(buildItem),
        };
        return putTemplateWithVersion(nextTemplate, at);
      },
      describe: createDescriber('Edit'),
      getCreatedIds: ({ items }, mutationId) => (items ? [mutationId] : []),
    },

    'checklistTemplate.archive': {
      reduce: ({ id }, { records, at }) =>
        patchRecord(records, 'checklistTemplate', id, {
          archivedAt: records.get('checklistTemplate', id)?.archivedAt ?? at,
        }),
      describe: createDescriber('Archive'),
    },
  };
