title: {fr: Chtitha djedj, en: Chtitha djedj}
aliases: [chtitha djaj, chtit’ha poulet, شطيطحة دجاج]
summary:
  fr: Poulet mijoté dans la dersa, une pâte rouge d’ail et de piment, plat de semaine des familles algéroises.
  en: Chicken simmered in dersa, a red garlic and chilli paste, a weekday dish for Algiers families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-frites]
starch: {side: ma-pain-rond, dish: {fr: Chtitha djedj, en: Chtitha djedj}, alternatives: [dz-baguette, dz-kesra-nature]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: smooth red, toppings: [drumstick, chickpeas], finish: herbs}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 6 clove garlic
  - 2 dried_chilli optional
  - 1 tbsp paprika
  - 1 tsp cumin
  - 1 tbsp tomato_paste
  - 1 tin tinned_chickpeas | égouttés | drained
  - 2 tbsp vegetable_oil
  - 500 ml water
  - 6 sprig parsley
  - 1 round_bread for_starch
  - salt
steps:
  - fr: "Préparez la dersa au mortier : ail, piments, paprika, cumin et sel, détendus d’un filet d’eau."
    en: "Make the dersa in a mortar: garlic, chillies, paprika, cumin and salt, loosened with a dash of water."
  - fr: Chauffez l’huile à feu doux et tournez-y le poulet 8 min avec la dersa et le concentré de tomate.
    en: Warm the oil over low heat and turn the chicken in it for 8 min with the dersa and tomato purée.
  - fr: Ajoutez l’eau, couvrez et laissez cuire 30 min, jusqu’à ce que la cuisse piquée rende un jus clair.
    en: Add the water, cover and cook for 30 min, until a pierced thigh gives clear juices.
  - fr: Mettez les pois chiches et faites réduire 10 min, le temps que l’huile rouge remonte. Parsemez de persil.
    en: Put in the chickpeas and reduce for 10 min, until red oil rises. Sprinkle with parsley.
  - fr: Servez avec le pain, à tremper dans la sauce.
    en: Serve with the bread for dipping in the sauce.
    for_starch: true
