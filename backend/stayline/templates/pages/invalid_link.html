{% extends "layout.html" %}

{% block title %}This link doesn’t work{% endblock %}

{% block content %}
<p>Part of it may be missing. Go back to the email and tap the link again.</p>
<p>You can also use the app: enter an invite code in <strong>Share</strong>, or turn reminders off in <strong>Settings</strong>.</p>
{% endblock %}
