title: {fr: Chatini coco, en: Coconut satini}
aliases: [satini koko]
summary:
  fr: Noix de coco écrasée avec menthe et tamarin, la touche fraîche à côté d’un cari.
  en: Coconut ground with mint and tamarind, the cool touch beside a curry.
type: side
servings: 6
minutes: 25
frequency: everyday
keeps: 2
art: {vessel: calabash, plating: pool, base: mash light_green, toppings: [mint, coconut]}
ingredients:
  - 0.5 fresh_coconut
  - 0.5 bunch mint
  - 15 g tamarind | sans graines | seedless
  - 1 green_chilli optional
  - 1 clove garlic
  - 60 ml water
  - salt
steps:
  - fr: Détachez la chair de la noix de coco, ôtez la peau brune et coupez-la en éclats.
    en: Prise out the coconut flesh, pare off the brown skin and chip it.
  - fr: Broyez-la 2 min avec la menthe, le tamarin, le piment, l’ail et du sel.
    en: Grind for 2 min with the mint, tamarind, chilli, garlic and salt.
  - fr: Ajoutez juste ce qu’il faut d’eau pour obtenir une pâte qui tienne en boule.
    en: Add just enough of the water for a paste that holds in a ball.
