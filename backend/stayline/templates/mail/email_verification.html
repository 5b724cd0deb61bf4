{% extends "layout.html" %}
{% from "macros.html" import render_code_block %}

{% block title %}Confirm your email{% endblock %}

{% block content %}
<p>Welcome to Stayline. Enter this code in the app to confirm that this address is yours.</p>
{{ render_code_block(code, "confirmation code") }}
<p class="note">The code works for {{ lifetime_minutes }} minutes. If it expires, ask for a new one in the app.</p>
{% endblock %}

{% block footer %}If you didn’t create a Stayline account, ignore this email and don’t share the code.{% endblock %}
