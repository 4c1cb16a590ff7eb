title: {fr: Couscous au mérou, en: Grouper couscous}
aliases: [kosksi bel hout, kosksi bel mennani, couscous au poisson, كسكسي بالحوت]
summary:
  fr: Couscous au poisson et au cumin, fierté de Sfax et des îles Kerkennah pour les repas de famille.
  en: Fish and cumin couscous, the pride of Sfax and the Kerkennah islands at family meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: sometimes
keeps: 2
goes_with: [tn-slata-mechouia]
art: {vessel: plate, plating: crown, base: couscous orange, toppings: [fish_steak, pumpkin, chilli green, onion]}
ingredients:
  - 340 g couscous
  - 750 g grouper | en darnes | in steaks
  - 3 onion | en quartiers | quartered
  - 400 g pumpkin | en tranches | sliced
  - 2 potato | en quartiers | quartered
  - 4 green_chilli optional | doux | mild
  - 4 clove garlic | pilé | pounded
  - 1 tbsp cumin
  - 3 tbsp tomato_paste
  - 2 tsp harissa optional
  - 4 tbsp olive_oil
  - 1.3 l water
  - salt
steps:
  - fr: Enduisez le mérou d’ail, de cumin et de sel, et réservez-le au frais.
    en: Coat the grouper with the garlic, cumin and salt, and keep it in the fridge.
  - fr: Faites revenir les oignons 5 min dans l’huile, puis le concentré de tomate et la harissa 4 min. Ajoutez l’eau, du sel, les pommes de terre, le potiron et les piments.
    en: Fry the onions in the oil for 5 min, then the tomato purée and harissa for 4 min. Add the water, salt, potatoes, pumpkin and chillies.
  - fr: Cuisez le couscous mouillé 30 min à la vapeur de cette sauce, en le retournant une fois. Sortez les légumes.
    en: Steam the wetted couscous over this sauce for 30 min, turning it once. Lift out the vegetables.
  - fr: Pochez le poisson 10 min dans la sauce frémissante, jusqu’à ce qu’il soit opaque, et retirez-le.
    en: Poach the fish in the simmering sauce for 10 min, until opaque, and remove it.
  - fr: Filtrez la sauce pour retenir les arêtes et versez-en sur la graine juste ce qu’elle peut absorber. Laissez gonfler 8 min, disposez dessus le poisson et les légumes, et servez le reste de sauce à part.
    en: Strain the sauce to catch any bones and ladle on only as much as the couscous will absorb. Let it swell for 8 min, lay the fish and vegetables on top and serve the remaining sauce separately.
