"""Detects requests that name an action without ordering it now.

The classifier weighs words, so it scores "don't send the invoice" much like "send the invoice".
Every pattern matches `ParsedText.template`, which is lowercase and has no apostrophes.
"""

import re

from outgate.operators.interpreter.interface import NoToolReason

FILLER = r"(?:(?:ok|okay|hey|hi|so|and|but|also|just|please|pls|plz|actually|um|uh|hmm|yes|yeah|oh)\b[ ,]*)*"
WRITE_VERB = r"(?:re)?(?:send|bill|invoic|add|charg|approv|pay|disput|escalat|remind|email|tell|messag|ask|request|chas|updat)"
WRITE_WORD = re.compile(rf"\b{WRITE_VERB}")
CLAUSE_SEPARATOR = re.compile(r"[,;.!?:] | - | (?=(?:because|since|but|so)\b)")
# A clause with a subject gives background, as in "they haven't paid, send a reminder".
BACKGROUND_CLAUSE = re.compile(
    r"(?:because|since|so|they\w*|hes?|shes?|we|its?|the|their|theres?|thats?|driver|customer|pod|still|nobody|no \w+ (?:on|from|yet))\b|\{(?!date|time)"
)

# Applied to every clause.
STRONG_CUES = {
    NoToolReason.NEGATED: re.compile(
        rf"\b(?:(?:do ?n[o ]?t|dnt|not|never|shouldnt|wont|cant|no need)(?: (?:want|need|have|you|to|be|for|think|we|should))* {WRITE_VERB}(?:e|ing)?"
        r"|never ?mind|nvm|scratch that|forget (?:it|that)|just kidding|jk|(?:actually|wait),? (?:no|dont))\b"
    ),
    NoToolReason.CONDITIONAL: re.compile(
        r"\b(?:if(?! (?:you|u) (?:can|could|would|dont mind)| possible)|unless|assuming|provided|as long as|in case)\b"
    ),
    NoToolReason.POSTPONED: re.compile(r"\b(?:hold off|not (?:yet|now|right now)$|can wait)\b"),
}
# Applied to every clause but background.
WEAK_CUES = {
    NoToolReason.NEGATED: re.compile(
        r"\b(?:do ?n[o ]?t|dnt|dotn|not(?! paid)|never|no (?:need|more|reason)|stop(?![ -]?off| charge| fee)(?<!extra stop)"
        r"|quit|cancel|undo|void|skip|remove|delete|waive|reverse|withdraw|unsend|unapprove|de-?escalate|forget|avoid|get rid|shouldnt|wont)\b"
        r"|^no \w|\btake\b.* off\b"
    ),
    NoToolReason.CONDITIONAL: re.compile(
        r"\b(?:when(?:ever)?|once(?! more| again)|after|as soon as|until|till?|pending|depending)\b"
    ),
    NoToolReason.POSTPONED: re.compile(
        rf"^{FILLER}(?:wait|hold|pause|park|delay|postpone|defer|schedule)\b"
        r"|\b(?:later|eventually|sometime|remind me|next (?:month|time|run|cycle|quarter|year)|end of (?:the )?(?:day|week|month)"
        r"|month end|eo[dwm]|in the morning|this (?:afternoon|evening)|in a (?:bit|while|few|week|couple|day|month))\b"
        r"|\bin \{(?:days|hours)\}|(?<!for )(?<!from )(?<!due )(?<!last )(?<!the )\{(?:date|time)\}"
    ),
}
QUESTION = re.compile(
    rf"{FILLER}(?:did|didnt|does|has|hasnt|was|were|is|isnt|are|should|shall|why|who|whos|when|what|whats|which|where|wheres|how(?! about)"
    r"|(?:do|have) (?:i|we|you|they)|(?:can|could|would|will) (?:i|it|they|that|\{\w+\}))(?!\w)"
)
# A report of what a person did, said or will do.
REPORT = re.compile(
    rf"{FILLER}(?:(?:i|ive|we|weve|he|she|someone|\{{person\}}) (?:(?:have|has|had|was|just) )*"
    r"(?:already|sent|paid|told|(?!need|want)\w+ed|will|might|may)|(?:\S+ ){1,2}(?:says|promised)"
    r"|ill|im (?:going|gonna|thinking)|let me(?! see| know| get| have)|already|maybe|thinking)\b"
)
CANCELLATION = re.compile(
    rf"{FILLER}(?:no|nope|nah|neither|none|stop|cancel|never ?mind|nvm|forget|scratch|dont)(?:,? (?:it|that|thanks|send))*\W*$"
)
NEGATED_READ = re.compile(
    rf"{FILLER}(?:(?:i |we )?(?:dont|do not|dnt|shouldnt|wont) (?!know|see|remember|think)|no need|never ?mind|stop\b)"
)
ACKNOWLEDGEMENT = re.compile(
    r"(?:(?:thanks?|thx|ty|you|so much|a lot|ok|okay|k|yes|yep|great|perfect|cool|nice|awesome|got it|sounds good|good|job|work"
    r"|appreciate it|cheers|copy|roger|that|thats all|noted|10-4)\b\W*)+$"
)
# "don't forget to send it" is a command.
AFFIRMATIVE_IDIOM = re.compile(
    r"\b(?:dont|do not) forget(?: to)?|\bwhen (?:you|u) (?:can|(?:get|have) a \w+)"
)


def find_write_objection(template: str) -> NoToolReason | None:
    """Return why `template` must not propose a write, or None when it is a command."""
    template = AFFIRMATIVE_IDIOM.sub("", template).strip(" ,.!")
    clauses = CLAUSE_SEPARATOR.split(template)
    commands = [clause for clause in clauses if not BACKGROUND_CLAUSE.match(clause)] or clauses
    if all(QUESTION.match(clause) or REPORT.match(clause) for clause in commands):
        return NoToolReason.NOT_A_COMMAND
    for reason, strong_cue in STRONG_CUES.items():
        if strong_cue.search(template) or any(map(WEAK_CUES[reason].search, commands)):
            return reason
    return None


def find_read_objection(template: str) -> NoToolReason | None:
    """Return why `template` asks for no information, or None when it may."""
    clauses = list(filter(None, CLAUSE_SEPARATOR.split(template)))
    if "?" in template or any(map(QUESTION.match, clauses)):
        return None
    if all(NEGATED_READ.match(clause) for clause in clauses):
        return NoToolReason.NEGATED
    return NoToolReason.NOT_A_COMMAND if all(map(REPORT.match, clauses)) else None


def find_retraction(template: str) -> NoToolReason | None:
    """Check the reason of a dispute or an escalation, where "not" or a date is only background."""
    if re.match(
        r"(?:but|only|once|after|when|wait|later|next|first|this|end|(?:(?:on|in|at) (?:the )?)?(?:\{(?:date|time|days|hours)|morning|a ))",
        template,
    ):
        return find_write_objection(template)
    return next((reason for reason, cue in STRONG_CUES.items() if cue.search(template)), None)
