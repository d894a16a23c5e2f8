export type TemplateRoutes = {
  TemplateList: undefined;
  /** Without `templateId` it creates a template: empty, from a starter, or as a copy. */
  TemplateEditor: {
    templateId?: string;
    starterName?: string;
    sourceTemplateId?: string;
  };
};
