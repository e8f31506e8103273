"""Detects requests that name an action without ordering it now.

The classifier weighs words, so it scores "don't send the invoice" much like "send the invoice".
Every pattern matches `ParsedText.template`, which is lowercase and has no apostrophes.
"""

import re

from outgate.operators.interpreter.interface import NoToolReason

FILLER = r"(?:(?:ok|okay|hey|hi|so|and|but|also|just|please|actually|um|uh|hmm|yes|yeah)\b[ ,]*)*"
WRITE_STEM = (
    r"(?:re)?(?:send|bill|invoic|add|charg|approv|pay|disput|escalat|remind|email|tell|messag"
    r"|ask|request|chas|updat)"
)
WRITE_WORD = re.compile(rf"\b{WRITE_STEM}")
CLAUSE_SEPARATOR = re.compile(r"[,;.!?:] | - | (?=(?:because|since|but|so)\b)")
# A clause with a subject gives background, as in "they haven't paid, send a reminder".
BACKGROUND_CLAUSE = re.compile(
    r"(?:because|since|so|they\w*|hes?|shes?|we|its?|the|their|theres?|thats?|driver|customer|pod"
    r"|still|nobody|no \w+ (?:on|from|yet)|(?!but|i )\w+ (?:is|was|wont|has))\b|\{(?!date|time)"
)

# Applied to every clause.
STRONG_CUES = {
    NoToolReason.NEGATED: re.compile(
        r"\b(?:(?<!did )(?<!they )(?<!still )(?:dont|not|never|(?:sh|w)ouldnt|wont|no need)"
        rf"(?: (?:want|need|have|you|to|be|for|think|we|should))* {WRITE_STEM}(?:e|ing)?"
        r"|never mind|scratch that|forget (?:it|that)|kidding|(?:actually|wait),? (?:no|dont))\b"
    ),
    NoToolReason.CONDITIONAL: re.compile(
        r"\b(?:if(?! you (?:can|could|would|dont mind)| possible)"
        r"|unless|assuming|provided|as long as|in case)\b"
    ),
    NoToolReason.POSTPONED: re.compile(r"\b(?:hold off|not (?:yet|now|right now)$|can wait)\b"),
}
# Applied to every clause but background.
WEAK_CUES = {
    NoToolReason.NEGATED: re.compile(
        r"\b(?:dont|not(?! paid)|never|(?:sh|w)ouldnt|wont|cant|no (?:need|more|reason)"
        r"|(?<!extra )stop(?![ -]?off| charge| fee)|quit|cancel|undo|void|skip|remove|delete"
        r"|waive|reverse|withdraw|de-escalate|forget|avoid|get rid|drop th(?:e|at|is))\b"
        rf"|\bun{WRITE_STEM}e?\b|^no \w|\btake\b.* off\b"
    ),
    NoToolReason.CONDITIONAL: re.compile(
        r"\b(?:(?<!ask them )(?<!ask \{customer\} )when(?:ever)?|once(?! more| again)|after"
        r"|as soon as|until|till?|pending|depending)\b"
    ),
    NoToolReason.POSTPONED: re.compile(
        rf"^{FILLER}(?:wait(?! time)|hold|pause|park|delay|postpone|defer|schedule)\b"
        r"|\b(?:later|eventually|sometime|remind me|next (?:month|time|run|cycle|quarter|year)"
        r"|end of (?:the )?(?:day|week|month)|month end|eo[dwm]|this (?:afternoon|evening)"
        r"|in the morning|at noon|on the \d+\w\w|in a (?:bit|while|few|week|couple|day|month))\b"
        r"|\bin \{(?:days|hours)\}|(?<!for )(?<!from )(?<!due )(?<!last )(?<!the )\{(?:date|time)\}"
    ),
}
RETRACTION = re.compile(
    r"(?:but|only|once|after|when|wait|later|next|first|this|end|in the|in a)\b"
    r"|(?:(?:on|in|at) )?\{(?:date|time|days|hours)"
)
QUESTION = re.compile(
    rf"{FILLER}(?:did|didnt|does|has|hasnt|was|were|is|isnt|are|should|shall|why|whos?|whens?"
    r"|whats?|which|wheres?|hows?(?! about)|(?:do|have) (?:i|we|you|they)"
    r"|(?:can|could|would|will) (?:i|it|they|that|\{\w+\}))(?!\w)"
)
# A report of what a person did, said or will do.
REPORT = re.compile(
    rf"{FILLER}(?:(?:i|ive|we|weve|he|she|someone|\{{person\}}) (?:(?:have|has|had|was|just) )*"
    r"(?:already|sent|paid|told|(?!need|want|wait)\w+ed|will|might|may)"
    r"|(?:\S+ ){1,2}(?:says|promised)|ill|im (?:going|gonna|thinking)"
    r"|let me(?! see| know| get| have| look)|already|maybe|thinking|fyi)\b"
)
CANCELLATION = re.compile(
    rf"{FILLER}(?:no|nope|nah|neither|none|stop|cancel|never mind|forget|scratch|dont)"
    r"(?:,? (?:it|that|thanks|send))*\W*$"
)
TYPED_APPROVAL = re.compile(
    rf"{FILLER}(?:yes|yep|yeah|approved?|confirm(?:ed)?|go ahead|do)(?:,? (?:it|that|please))*\W*$"
)
NEGATED_READ = re.compile(
    rf"{FILLER}(?:(?:i |we )?(?:dont|do not|(?:sh|w)ouldnt|wont) (?!know|see|remember|think)"
    rf"|no need|never|(?:un|cant ){WRITE_STEM}e?\b"
    r"|(?:stop|pause|hold off|cancel|skip|delete|remove|void|waive|undo)\b)"
)
REVERSAL = re.compile(rf"{FILLER}(?:void|undo|reverse|remove|delete|waive|withdraw)\b")
REDUCTION = re.compile(r"\b(?:credit(?! card)|discount|refund|short[ -]?pay|partial(?:ly)?)\b")
GREETING = re.compile(
    r"(?:(?:hi|hey|hello|there|(?:good )?(?:morning|afternoon|evening)|help"
    r"|what (?:can|do) you do|who are you)\b\W*)+$"
)
ACKNOWLEDGEMENT = re.compile(
    r"(?:(?:thanks?|you|so much|a lot|ok|okay|k|yes|yep|great|perfect|cool|nice|awesome|got it"
    r"|sounds|good|job|work|appreciate it|cheers|copy|roger|that|thats all|noted)\b\W*)+$"
)
# "don't forget to send it" is a command.
AFFIRMATIVE_IDIOM = re.compile(
    r"\b(?:dont|do not) forget(?: to)?|\bwhen you (?:can|(?:get|have) a \w+)"
)


def list_command_clauses(template: str) -> list[str]:
    """Return the clauses that are not background, or all clauses when there is none."""
    clauses = CLAUSE_SEPARATOR.split(template)
    return [clause for clause in clauses if not BACKGROUND_CLAUSE.match(clause)] or clauses


def is_question(template: str) -> bool:
    return all(map(QUESTION.match, list_command_clauses(template)))


def is_reduction(template: str) -> bool:
    return any(map(REDUCTION.search, list_command_clauses(template)))


def find_write_objection(template: str) -> NoToolReason | None:
    """Return why `template` must not propose a write, or None when nothing objects."""
    template = AFFIRMATIVE_IDIOM.sub("", template).strip(" ,.!")
    commands = list_command_clauses(template)
    if all(QUESTION.match(clause) or REPORT.match(clause) for clause in commands):
        return NoToolReason.NOT_A_COMMAND
    for reason, strong_cue in STRONG_CUES.items():
        if strong_cue.search(template) or any(map(WEAK_CUES[reason].search, commands)):
            return reason
    return None


def find_read_objection(template: str) -> NoToolReason | None:
    """Return why `template` asks for no information, or None when it may."""
    clauses = CLAUSE_SEPARATOR.split(template)
    if "?" in template or any(map(QUESTION.match, clauses)):
        return None
    if all(map(NEGATED_READ.match, clauses)):
        return NoToolReason.NEGATED
    return NoToolReason.NOT_A_COMMAND if all(map(REPORT.match, clauses)) else None


def find_retraction(template: str) -> NoToolReason | None:
    """Check the reason of a dispute or an escalation, where "not" or a date is only background."""
    if RETRACTION.match(template):
        return find_write_objection(template)
    return next((reason for reason, cue in STRONG_CUES.items() if cue.search(template)), None)
