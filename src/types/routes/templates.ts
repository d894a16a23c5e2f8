export type TemplateRoutes = {
  TemplateList: undefined;
  TemplateEditor: { templateId?: string };
};
