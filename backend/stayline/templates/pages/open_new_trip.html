{% extends "pages/open_app.html" %}

{% block title %}Add a trip{% endblock %}

{% block introduction %}
<p>Continue in the app to log where you have been and keep your day counts current.</p>
{% endblock %}
