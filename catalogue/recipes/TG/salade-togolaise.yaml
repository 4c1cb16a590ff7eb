title: {fr: Salade togolaise, en: Togolese spaghetti salad}
summary:
  fr: Laitue, betterave et spaghettis froids dans le même saladier, le dîner des rues de Lomé.
  en: Lettuce, beetroot and cold spaghetti in one bowl, a street dinner in Lomé.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
starch: {side: sn-pain, dish: {fr: Salade togolaise, en: Togolese spaghetti salad}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: beside, base: noodles, toppings: [leaves light_green, egg, fruit_cubes crimson, onion]}
ingredients:
  - 180 g spaghetti
  - 4 egg
  - 1 lettuce
  - 1 beetroot | pelée | peeled
  - 2 carrot
  - 1 onion
  - 3 tbsp mayonnaise
  - 2 tbsp vinegar
  - 200 g baguette for_starch
  - salt
steps:
  - fr: Cuisez 10 min les spaghettis et, séparément, les œufs. Passez les uns et les autres sous l’eau froide.
    en: Boil the spaghetti and, separately, the eggs for 10 min. Run both under cold water.
  - fr: Pendant ce temps, râpez la betterave et les carottes et coupez la laitue et l’oignon en rubans.
    en: Meanwhile, grate the beetroot and carrots and cut the lettuce and onion into ribbons.
  - fr: Brassez pâtes et légumes avec le vinaigre et du sel.
    en: Toss the pasta and vegetables with the vinegar and salt.
  - fr: Couronnez d’œufs tranchés et de mayonnaise.
    en: Crown with sliced egg and the mayonnaise.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
