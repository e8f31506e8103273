"""Looks up the ARPAbet phones of words, and estimates them for unlisted names."""

import re
from collections import defaultdict
from functools import cache
from pathlib import Path

from pocketsphinx import get_model_path

DICTIONARY_PATHS = [
    Path(get_model_path("en-us/cmudict-en-us.dict")),
    Path(__file__).with_name("drayage.dict"),
]
MIN_COMPOUND_PART_LENGTH = 3

# Longer spellings come first, so that they match first.
SPELLING_RULES = (
    "ch=CH,sh=SH,th=TH,ph=F,ck=K,ng=NG,qu=K W,ee=IY,ea=IY,oo=UW,ou=UW,ai=EY,ay=EY,oa=OW,oy=OY,"
    "er=ER,ir=ER,ur=ER,a=AA,b=B,c=K,d=D,e=EH,f=F,g=G,h=HH,i=IY,j=JH,k=K,l=L,m=M,n=N,o=OW,p=P,q=K,"
    "r=R,s=S,t=T,u=UW,v=V,w=W,x=K S,y=IY,z=Z"
)
PHONES_BY_SPELLING = dict(rule.split("=") for rule in SPELLING_RULES.split(","))
SPELLING = re.compile("|".join(PHONES_BY_SPELLING))
DOUBLE_CONSONANT = re.compile(r"([^aeiou])\1")


@cache
def load_dictionary() -> dict[str, list[str]]:
    """Return each word's pronunciations, the most common one first."""
    pronunciations = defaultdict(list)
    for path in DICTIONARY_PATHS:
        for line in path.read_text("utf-8").splitlines():
            entry, _, phones = line.partition(" ")
            pronunciations[entry.partition("(")[0]].append(phones)
    return dict(pronunciations)


def pronounce_phrase(phrase: str) -> str:
    return " ".join(map(_pronounce_word, phrase.split()))


def _pronounce_word(word: str) -> str:
    dictionary = load_dictionary()
    if word in dictionary:
        return dictionary[word][0]
    for index in range(len(word) - MIN_COMPOUND_PART_LENGTH, MIN_COMPOUND_PART_LENGTH - 1, -1):
        if word[:index] in dictionary and word[index:] in dictionary:
            return pronounce_phrase(f"{word[:index]} {word[index:]}")
    spellings = SPELLING.findall(DOUBLE_CONSONANT.sub(r"\1", word))
    return " ".join(PHONES_BY_SPELLING[spelling] for spelling in spellings)
