<h2>Loads</h2>
<section>
  {% for load in loads %}
  <form class="row" method="post" aria-label="{{ load.reference }}"
        action="{{ url_for('control.submit_load', org_id=org.id, load_id=load.id) }}">
    <div class="summary">
      <strong>{{ load.reference }}</strong>
      <span class="muted">{{ load.container }} · {{ load.lane }}</span>
    </div>
    <label>Status
      <select name="status">
        {% for status in statuses %}
        <option value="{{ status }}" {{ "selected" if status == load.status }}>{{ status | capitalize }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Reason, if stuck <input name="stuckReason" value="{{ load.stuck_reason or '' }}" maxlength="2000" /></label>
    <label>ETA
      <input name="eta" type="datetime-local"
             value="{{ load.eta.astimezone(org.time_zone).strftime('%Y-%m-%dT%H:%M') if load.eta }}" />
    </label>
    <label>At risk <input name="atRisk" type="checkbox" {{ "checked" if load.at_risk }} /></label>
    <button>Save</button>
  </form>
  {% else %}
  <p class="row muted">No loads.</p>
  {% endfor %}
</section>
