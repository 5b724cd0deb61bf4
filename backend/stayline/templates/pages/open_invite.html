{% extends "pages/open_app.html" %}
{% from "macros.html" import render_code_block %}

{% block title %}Review your invite{% endblock %}

{% block introduction %}
<p>Continue in the app, or go to <strong>Share</strong> and choose <strong>Enter invite code</strong>. Nothing is shared until you accept.</p>
{{ render_code_block(code, "invite code") }}
{% endblock %}
