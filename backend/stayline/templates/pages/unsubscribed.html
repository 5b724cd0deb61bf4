{% extends "layout.html" %}

{% block title %}Reminders are off{% endblock %}

{% block content %}
<p>You won’t get any more weekly reminders. To get them again, open <strong>Settings</strong> in the app and turn on <strong>Weekly reminder</strong>.</p>
{% endblock %}
