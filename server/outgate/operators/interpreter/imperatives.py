"""Checks that a request for a write contains one of that tool's verbs as an order."""

import re

from rapidfuzz.distance import OSA

from outgate.operators.catalog import ToolName
from outgate.operators.interpreter.example_phrases import count_example_words

SEND_VERBS = "send resend email mail shoot fire forward get give drop reach push"
TELL_VERBS = f"{SEND_VERBS} tell let message msg text notify inform advise write ping"
ASK_VERBS = f"{TELL_VERBS} ask request chase remind nudge bug poke follow hit collect hound"
VERBS_BY_TOOL = {
    ToolName.SEND_INVOICE: f"{SEND_VERBS} invoice bill cut issue generate create submit raise run"
    " finalize release process make ship kick put do",
    ToolName.ADD_CHARGE: "add bill rebill charge put tack include throw apply stick log post hit"
    " slap enter book pass",
    ToolName.REQUEST_DOCUMENT: f"{ASK_VERBS} need have track grab",
    ToolName.APPROVE_VENDOR_BILL: "approve pay ok okay sign clear release authorize green mark put"
    " queue push process accept get send settle cut give set",
    ToolName.DISPUTE_VENDOR_BILL: f"{ASK_VERBS} dispute contest challenge fight kick reject protest"
    " file open start submit put mark raise object go",
    ToolName.SEND_PAYMENT_REMINDER: f"{ASK_VERBS} dun lean press go",
    ToolName.ESCALATE_LOAD: f"{SEND_VERBS} escalate raise flag mark make kick bump loop sound alert"
    " page hand take open need",
    ToolName.SEND_TEAM_MESSAGE: f"{ASK_VERBS} dm have say pass",
    ToolName.SEND_CUSTOMER_UPDATE: f"{TELL_VERBS} update keep loop fill",
}
MIN_MISTYPED_VERB_LENGTH = 4

WORD = re.compile(r"(?<!\{)\b[a-z]+")
INFLECTED_WORD = re.compile(r"\w+(?:ed|ing|s)|sent|made|gave")
# Before the verb, these make it a noun or someone's own action: "the dispute", "they pay".
NON_IMPERATIVE_PREFIX = re.compile(
    r"(?:\b(?:the|an?|their|our|my|his|her|any|no|of|on|in|for|about|they|he|she|would|will|might"
    r"|didnt|always|usually)|(?<!can )(?<!could )\bwe|^(?:that|this)"
    r"|\b(?:going|about|forgot|wants|plans?|planning|tried|trying|refuses?|used|how|had) to) $"
)
# After the verb, these make it a subject: "invoice went out", "dispute resolved".
NON_IMPERATIVE_SUFFIX = re.compile(
    r"(?: (?:for |on )?\{(?:load|bill)\})? (?:was|were|looks?|went|came|got|sent|paid)\b"
    r"| (?:is|has|(?!signed|updated|revised|corrected|need)\w\w+ed)\b"
)
# Orders that need no verb: "$85 chassis split on 1004".
VERBLESS_CHARGE = re.compile(r"(?:[\w-]+ ){0,2}\{(?:amount|hours|days)\}|\{load\} .*\{amount\}")
COPULA = re.compile(r"\b(?:is|was|are|were|seems?|cost|paid|\w\w+ed)\b")


def has_imperative(tool: ToolName, template: str) -> bool:
    is_verbless_charge = VERBLESS_CHARGE.match(template) and not COPULA.search(template)
    if tool is ToolName.ADD_CHARGE and is_verbless_charge:
        return True
    verbs = VERBS_BY_TOOL[tool].split()
    return any(
        _is_verb(word[0], verbs)
        and not NON_IMPERATIVE_PREFIX.search(template[: word.start()])
        and not NON_IMPERATIVE_SUFFIX.match(template, word.end())
        for word in WORD.finditer(template)
    )


def _is_verb(word: str, verbs: list[str]) -> bool:
    # A word in several example phrases is a word of its own, not a typo.
    if count_example_words()[word] > 1 or INFLECTED_WORD.fullmatch(word):
        return word in verbs
    return any(
        word[0] == verb[0]
        and OSA.distance(word, verb) <= int(len(verb) >= MIN_MISTYPED_VERB_LENGTH)
        for verb in verbs
    )
