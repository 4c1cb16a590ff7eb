title: {fr: Moulah loubia, en: Mullah lubia}
aliases: [ملاح لوبيا]
summary:
  fr: Niébé cuit jusqu’à se défaire et battu avec du gombo séché, la sauce sans viande des campagnes.
  en: Black-eyed beans cooked until they collapse and beaten with dried okra, the meatless sauce of the countryside.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: sd-asida, dish: {fr: Moulah loubia, en: Mullah lubia}, alternatives: [sd-kisra, sd-gurasa]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: beans tan gold, toppings: [onion brown]}
ingredients:
  - 180 g black_eyed_peas
  - 1.2 l water
  - 2 onion | émincés | sliced
  - 3 tbsp vegetable_oil
  - 1.5 tbsp dried_okra | en poudre | powdered
  - 3 clove garlic | pilées | crushed
  - 0.5 tsp chilli_powder optional
  - 320 g sorghum_flour for_starch
  - salt
steps:
  - fr: Lavez le niébé et faites-le bouillir vivement 10 min dans l’eau, puis 45 min à demi couvert, jusqu’à ce qu’il s’écrase tout seul.
    en: Wash the black-eyed beans and boil briskly in the water for 10 min, then half covered for 45 min, until they fall apart.
  - fr: Pendant ce temps, faites roussir les oignons 14 min dans l’huile et ajoutez l’ail à la fin.
    en: Meanwhile, fry the onions russet in the oil for 14 min, adding the garlic at the end.
  - fr: Pendant ce temps, délayez la farine de sorgho dans deux fois son volume d’eau et brassez-la 20 min sur le feu, en une assida ferme.
    en: Meanwhile, stir the sorghum flour into twice its volume of water and churn it over the heat for 20 min, to a firm aseeda.
    for_starch: true
  - fr: Battez le niébé au fouet dans son jus, avec le gombo séché, le piment et du sel. Ajoutez les oignons et leur huile et laissez frémir 5 min.
    en: Whisk the beans in their liquid with the dried okra, chilli and salt. Add the onions and their oil and simmer for 5 min.
  - fr: Versez autour de l’assida.
    en: Pour round the aseeda.
    for_starch: true
