title: {fr: Mbinzo, en: Mbinzo}
aliases: [chenilles à la tomate]
summary:
  fr: Chenilles fumées de l’Équateur mijotées à la tomate et à l’arachide, un mets de saison très recherché.
  en: Smoked caterpillars from Équateur simmered with tomato and peanut, a sought-after seasonal dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cd-fufu-de-manioc, dish: {fr: Mbinzo, en: Mbinzo}, alternatives: [cd-chikwangue, cd-fufu-mais-manioc]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: creamy rust, toppings: [prawn dark_brown, chilli]}
ingredients:
  - 180 g dried_caterpillars
  - 3 tomato
  - 1 onion
  - 2 clove garlic
  - 60 g peanut_paste
  - 2 tbsp palm_oil
  - 400 ml water
  - 320 g cassava_flour for_starch
  - salt
steps:
  - fr: Réhydratez les chenilles 20 min dans de l’eau chaude, lavez-les bien, puis faites-les bouillir 20 min et égouttez-les.
    en: Rehydrate the caterpillars in hot water for 20 min, wash them well, then boil for 20 min and drain.
  - fr: Faites-les revenir 8 min dans l’huile de palme avec l’oignon, l’ail et les tomates hachés.
    en: Fry them for 8 min in the palm oil with the chopped onion, garlic and tomatoes.
  - fr: Ajoutez la pâte d’arachide délayée dans l’eau, salez et laissez réduire 20 min, jusqu’à ce qu’elles soient moelleuses.
    en: Add the peanut butter mixed with the water, season and reduce for 20 min, until they are tender.
  - fr: Pendant ce temps, jetez la farine de manioc dans une fois et demie son volume d’eau bouillante et malaxez 8 min à feu doux pour faire le fufu.
    en: Meanwhile, tip the cassava flour into one and a half times its volume of boiling water and work it for 8 min over low heat to make the fufu.
    for_starch: true
