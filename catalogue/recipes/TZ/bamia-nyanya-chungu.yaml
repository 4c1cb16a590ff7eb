title: {fr: Bamia na nyanya chungu, en: Bamia na nyanya chungu}
aliases: [mchuzi wa bamia, ngogwe]
summary:
  fr: Gombos entiers et aubergines amères en sauce, le plat de légumes des jours sans viande.
  en: Whole okra and bitter aubergines in sauce, the vegetable dish for days without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: ke-ugali, dish: {fr: Bamia na nyanya chungu, en: Bamia na nyanya chungu}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth orange, toppings: [okra, aubergine cream]}
ingredients:
  - 1 onion | haché | chopped
  - 1 tbsp vegetable_oil
  - 3 tomato | râpées | grated
  - 0.5 tsp turmeric
  - 6 african_aubergine | en moitiés | halved
  - 250 g okra | équeutés | topped
  - 200 ml coconut_milk
  - 320 g maize_flour for_starch
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - salt
steps:
  - fr: Faites fondre l’oignon, puis les tomates et le curcuma, dans l’huile pendant 6 min.
    en: Soften the onion, then the tomatoes and turmeric, in the oil for 6 min.
  - fr: Ajoutez les aubergines africaines, les gombos, le lait de coco et du sel. Laissez cuire à couvert 17 min à feu doux, jusqu’à ce que la peau des aubergines se ride.
    en: Add the African aubergines, okra, coconut milk and salt. Cook, covered, for 17 min over low heat, until the aubergine skins wrinkle.
  - fr: Pendant ce temps, versez peu à peu la farine de maïs dans l’eau bouillante et pressez-la contre la marmite 12 min, jusqu’à ce que l’ugali ne colle plus au doigt.
    en: Meanwhile, feed the maize flour into the boiling water and press it against the pot for 12 min, until the ugali no longer sticks to a finger.
    for_starch: true
