title: {fr: Roti ya houma pampa, en: Roti ya houma pampa}
aliases: [poisson salé à la comorienne]
summary:
  fr: Poisson salé mijoté dans la tomate et l’oignon, avec du riz au coco, pour les jours sans pêche.
  en: Salt fish stewed with tomato and onion, with coconut rice, for days without a catch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
freezes: true
goes_with: [km-poutou]
starch: {side: tz-wali-wa-nazi, dish: {fr: Roti ya houma pampa, en: Roti ya houma pampa}, alternatives: [tz-wali-mweupe, cm-manioc-bouilli]}
advance:
  hours: 18
  fr: Faites dessaler la morue au frais dans une eau renouvelée plusieurs fois.
  en: Soak the salt cod in the fridge in several changes of water.
art: {vessel: clay, plating: beside, base: rice, sauce: onion red, toppings: [smoked_fish cream]}
ingredients:
  - 320 g salt_cod
  - 5 tomato | concassées | chopped
  - 3 onion | émincés | sliced
  - 3 clove garlic | pilé | pounded
  - 0.5 tsp turmeric
  - 1 tsp cumin
  - 2 tbsp vegetable_oil
  - 300 g rice for_starch
  - 200 ml coconut_milk for_starch
  - 380 ml water for_starch
steps:
  - fr: Pochez la morue 8 min, puis défaites-la en gros pétales sans peau ni arêtes.
    en: Poach the cod for 8 min, then part it into large flakes free of skin and bone.
  - fr: Faites dorer les oignons 8 min dans l’huile. Ajoutez l’ail, le curcuma, le cumin, les tomates et le poisson, et laissez compoter 22 min.
    en: Brown the onions in the oil for 8 min. Add the garlic, turmeric, cumin, tomatoes and fish, and stew for 22 min.
  - fr: Pendant ce temps, portez le lait de coco et l’eau à ébullition, jetez-y le riz et laissez cuire à couvert 20 min à feu très doux. Servez-le sous la sauce.
    en: Meanwhile, bring the coconut milk and water to the boil, throw in the rice and cook, covered, for 20 min over very low heat. Serve it under the sauce.
    for_starch: true
