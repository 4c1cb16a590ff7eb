title: {fr: Couscous bil busla, en: Libyan onion couscous}
aliases: [kusksu bil busla, couscous libyen, كسكسي بالبصلة, كسكس]
summary:
  fr: Couscous des noces de Tripoli, couvert d’une épaisse couche d’oignons rougis de sauce et de pois chiches.
  en: The wedding couscous of Tripoli, covered in a thick layer of sauce-red onions and chickpeas.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: everyday
occasions: [friday, ceremony]
keeps: 3
freezes: true
goes_with: [ly-shahi-cacahuetes]
art: {vessel: enamel, plating: crown, base: couscous orange, toppings: [meat, onion rust, chickpeas]}
ingredients:
  - 520 g couscous
  - 1.1 kg lamb
  - 8 onion | en demi-lunes | in half-moons
  - 1 tin tinned_chickpeas | égouttés | drained
  - 5 tbsp tomato_paste
  - 1 tbsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 tsp chilli_powder optional
  - 1 tsp cinnamon
  - 1 tbsp orange_blossom_water
  - 3 tbsp ghee
  - 1.7 l water
  - salt
steps:
  - fr: Rissolez l’agneau 10 min dans la moitié du ghee avec une poignée d’oignons. Ajoutez concentré de tomate, baharat, piment, sel et eau, et cuisez 55 min.
    en: Brown the lamb for 10 min in half the ghee with a handful of the onions. Add the tomato purée, baharat, chilli powder, salt and water, and cook for 55 min.
  - fr: Transférez quelques louches de sauce dans une sauteuse et laissez-y confire les autres oignons et les pois chiches 40 min.
    en: Move a few ladles of sauce to a wide pan and stew the other onions and the chickpeas in it for 40 min.
  - fr: Pendant ce temps, faites cuire le couscous humidifié 35 min à la vapeur de la viande, en l’aérant une fois.
    en: Meanwhile, steam the moistened couscous over the meat for 35 min, fluffing it once.
  - fr: Mêlez-lui le reste du ghee et assez de sauce pour le teinter. Étalez les oignons, posez la viande et parfumez de cannelle et de fleur d’oranger.
    en: Mix it with the remaining ghee and enough sauce to tint it. Spread on the onions, add the meat and flavour with the cinnamon and orange blossom water.
