title: {fr: Chtitha sardine, en: Chtitha sardine}
aliases: [chtitha serdine, sardines en sauce rouge, شطيطحة سردين]
summary:
  fr: Sardines pochées deux à deux dans une sauce rouge à l’ail et au cumin, un repas d’été sur toute la côte.
  en: Sardines poached in pairs in a red garlic and cumin sauce, a summer meal all along the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 28
frequency: everyday
keeps: 2
starch: {side: dz-baguette, dish: {fr: Chtitha sardine, en: Chtitha sardine}, alternatives: [ma-pain-rond, dz-kesra-nature]}
art: {vessel: clay, plating: pool, sauce: smooth red orange, toppings: [small_fish], finish: herbs}
ingredients:
  - 700 g sardine | ouvertes et désarêtées par le poissonnier | butterflied by the fishmonger
  - 6 clove garlic
  - 2 tsp cumin
  - 1 tsp harissa optional
  - 2 tbsp tomato_paste
  - 2 sprig thyme
  - 1 tbsp vinegar
  - 3 tbsp vegetable_oil
  - 300 ml water
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Pilez l’ail avec le cumin, la harissa et du sel. Faites grésiller cette dersa 1 min dans l’huile, dans une sauteuse.
    en: Pound the garlic with the cumin, harissa and salt. Sizzle this dersa in the oil for 1 min in a sauté pan.
  - fr: Ajoutez le concentré de tomate, le thym et l’eau, et faites réduire 10 min à feu moyen.
    en: Add the tomato purée, thyme and water, and reduce for 10 min over medium heat.
  - fr: Pendant ce temps, rincez les sardines, salez-les et accolez-les par paires, chair contre chair.
    en: Meanwhile, rinse the sardines, salt them and press them together in pairs, flesh to flesh.
  - fr: Couchez-les dans la sauce, couvrez et cuisez 8 min à feu doux, jusqu’à ce qu’elles soient opaques. Secouez la sauteuse plutôt que de remuer.
    en: Lay them in the sauce, cover and cook for 8 min on low, until opaque. Shake the pan rather than stirring.
  - fr: Relevez avec le vinaigre et servez chaud ou tiède.
    en: Sharpen with the vinegar and serve hot or warm.
  - fr: Accompagnez de la baguette, rompue à la main.
    en: Eat with the baguette, torn by hand.
    for_starch: true
