{% extends "layout.html" %}
{% from "macros.html" import render_button %}

{% block head %}<meta http-equiv="refresh" content="0; url={{ deep_link }}">{% endblock %}

{% block content %}
{% block introduction required %}{% endblock %}
{{ render_button("Open Stayline", deep_link) }}
<p class="note">Nothing happened? Open this page on the phone that has the Stayline app.</p>
{% endblock %}
