{% set severities = {
  'critical': {'label': 'Critical', 'icon': 'circle-exclamation-point'},
  'major': {'label': 'Major', 'icon': 'triangle-exclamation-point'},
  'minor': {'label': 'Minor', 'icon': 'info'},
} %}
{% set statuses = {
  'open': {'label': 'Open', 'tone': 'neutral'},
  'assigned': {'label': 'Assigned', 'tone': 'info'},
  'in_progress': {'label': 'In progress', 'tone': 'minor'},
  'resolved': {'label': 'Resolved', 'tone': 'success'},
  'closed': {'label': 'Closed', 'tone': 'neutral'},
  'cancelled': {'label': 'Cancelled', 'tone': 'neutral'},
} %}
