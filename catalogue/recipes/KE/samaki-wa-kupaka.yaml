title: {fr: Samaki wa kupaka, en: Samaki wa kupaka}
summary:
  fr: Poisson grillé laqué de coco au tamarin, le grand plat des réceptions sur la côte swahilie.
  en: Grilled fish lacquered with coconut and tamarind, the showpiece of gatherings on the Swahili coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
festive: true
frequency: regional
occasions: [iftar]
keeps: 2
starch: {side: tz-wali-mweupe, dish: {fr: Samaki wa kupaka, en: Samaki wa kupaka}, alternatives: [tz-wali-wa-nazi, ke-chapati-nature]}
art: {vessel: leaf, plating: beside, base: rice, sauce: creamy gold, toppings: [fish caramel, lime]}
ingredients:
  - 1.3 kg red_snapper | écaillé et vidé | scaled and gutted
  - 5 clove garlic
  - 1 red_chilli optional
  - 1 lime
  - 30 g tamarind
  - 350 ml coconut_milk
  - 0.5 tsp turmeric
  - 300 g rice for_starch
  - salt
steps:
  - fr: Écrasez l’ail et le piment rouge avec du sel et le jus du citron vert. Glissez-en les deux tiers dans le vivaneau entaillé.
    en: Crush the garlic and red chilli with salt and the lime juice. Push two thirds into the slashed red snapper.
  - fr: Malaxez le tamarin dans un peu d’eau chaude, filtrez et faites réduire 12 min avec le lait de coco, le curcuma et le reste de la pâte, en tournant.
    en: Work the tamarind in a little hot water, strain and reduce for 12 min with the coconut milk, turmeric and remaining paste, stirring.
  - fr: Grillez le poisson 8 min par face, jusqu’à ce qu’il soit opaque à l’arête.
    en: Grill the fish for 8 min a side, until opaque at the bone.
  - fr: Pendant ce temps, mettez le riz à cuire 18 min à l’étouffée dans deux fois son volume d’eau salée.
    en: Meanwhile, put the rice on to cook, tightly covered, in twice its volume of salted water for 18 min.
    for_starch: true
  - fr: Badigeonnez le poisson de sauce, regrillez 3 min pour la faire cloquer et versez le reste dessus.
    en: Paint the fish with sauce, grill for 3 min more to blister it and pour the rest over.
