import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import { FormText } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { Card, Notice, useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecords';
import { STARTER_TEMPLATES } from '../../rules/starterTemplates';
import type { ScreenProps } from '../../types/routes';
import type { ChecklistTemplate } from '../../types/tasks';
import { ItemListField } from './components/ItemListField';
import { templateSchema, toItemInput } from './templateForm';

type TemplateEditorProps = ScreenProps<'TemplateEditor'>;

interface TemplateFormProps extends TemplateEditorProps {
  /** Undefined for a new template. */
  template?: ChecklistTemplate;
  initialContent?: Pick<ChecklistTemplate, 'name' | 'items'>;
}

function TemplateForm({
  template,
  initialContent,
  route,
  navigation,
}: TemplateFormProps) {
  const showToast = useToast();
  const { starterName, sourceTemplateId } = route.params;
  const form = useDraftForm({
    formKey: template
      ? `template-edit:${template.id}`
      : `template-create:${starterName ?? sourceTemplateId ?? ''}`,
    title: template ? `Edit checklist: ${template.name}` : 'New checklist',
    route,
    schema: templateSchema,
    defaultValues: {
      name: initialContent?.name ?? '',
      items: initialContent?.items.map(toItemInput) ?? [],
    },
  });
  // A template that was archived while this form was open is saved as a new one.
  const isUpdate = template?.archivedAt === null;

  const saveTemplate = () =>
    form.submit(
      (values, changedValues) => {
        if (!isUpdate) {
          return {
            type: 'checklistTemplate.create',
            payload: { id: form.recordId, ...values },
          };
        }
        return Object.keys(changedValues).length === 0
          ? []
          : {
              type: 'checklistTemplate.update',
              payload: { id: template.id, ...changedValues },
            };
      },
      () => {
        showToast('Checklist saved');
        navigation.goBack();
      },
    );

  return (
    <FormPage
      form={form}
      title={template ? 'Edit checklist' : 'New checklist'}
      submitLabel="Save checklist"
      onSubmit={saveTemplate}
    >
      {isUpdate && (
        <Notice
          icon={Info}
          message="Changes apply to tasks that have not been started."
        />
      )}
      {template?.archivedAt && (
        <Notice
          tone="major"
          icon={Archive}
          message="This checklist has been archived. Saving makes a new one."
        />
      )}
      <Card>
        <FormText control={form.control} name="name" label="Name" required />
      </Card>
      <ItemListField />
    </FormPage>
  );
}

export function TemplateEditorScreen(props: TemplateEditorProps) {
  const { templateId, starterName, sourceTemplateId } = props.route.params;
  const template = useRecord('checklistTemplate', templateId);
  const source = useRecord('checklistTemplate', sourceTemplateId);
  if ((templateId && !template) || (sourceTemplateId && !source)) {
    return <MissingRecordPage title="Checklist" />;
  }
  const copy = source && { name: `${source.name} (copy)`, items: source.items };
  const starter = STARTER_TEMPLATES.find(({ name }) => name === starterName);
  return (
    <TemplateForm
      {...props}
      template={template}
      initialContent={template ?? copy ?? starter}
    />
  );
}
