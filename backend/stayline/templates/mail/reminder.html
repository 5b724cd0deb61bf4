{% extends "layout.html" %}
{% from "macros.html" import render_button %}

{% block title %}Time to log your trips{% endblock %}

{% block head %}<style>{% include "mail/reminder.css" %}</style>{% endblock %}

{% block content %}
<p>Where have you been this past week? Add your trips while you remember the dates, so your day counts stay right.</p>
{% if state_counts %}
<p class="caption">your top states in {{ year }}</p>
{% endif %}
{% for count in state_counts %}
<table class="state {{ count.status }}" role="presentation" cellpadding="0" cellspacing="0">
  <tr>
    <td rowspan="3" width="58"><div class="badge">{{ count.state }}</div></td>
    <td colspan="2"><strong>{{ state_names[count.state] }}</strong></td>
  </tr>
  <tr>
    <td colspan="2">
      <div class="track"><div class="fill" style="width: {{ [100, 100 * count.day_count // count.threshold_days] | min }}%"></div></div>
    </td>
  </tr>
  <tr>
    <td class="status">{{ count.status | capitalize }}</td>
    <td class="caption" align="right"><strong>{{ count.day_count }}</strong> / {{ count.threshold_days }}</td>
  </tr>
</table>
{% endfor %}
{{ render_button("Add a trip", page_url) }}
<p class="note centered">Or open <a href="{{ deep_link }}">{{ deep_link }}</a> on your phone.</p>
{% endblock %}

{% block footer %}You get this email because weekly reminders are on in Stayline. <a href="{{ unsubscribe_url }}">Unsubscribe</a>{% endblock %}
