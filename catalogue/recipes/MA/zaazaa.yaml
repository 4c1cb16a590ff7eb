title: {fr: Zaazaa, en: Zaazaa}
aliases: [za3za3, zaâzaâ, زعزع]
summary:
  fr: Coupe démesurée d’avocat, de yaourt, de fruits et de biscuits, gourmandise des soirées d’été.
  en: An outsized glass of avocado, yoghurt, fruit and biscuits, a treat for summer evenings.
type: dessert
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: glass, plating: pool, sauce: creamy light_green, toppings: [banana, almond, biscuit]}
ingredients:
  - 2 avocado
  - 300 ml milk
  - 2 tbsp sugar
  - 250 g yoghurt
  - 1 banana
  - 1 apple
  - 30 g almonds optional | concassées | crushed
  - 30 g raisins optional
  - 4 plain_biscuits
steps:
  - fr: Réduisez les avocats, le lait et le sucre en une purée assez épaisse pour tenir sur la cuillère.
    en: Blend the avocados, milk and sugar to a purée thick enough to sit on a spoon.
  - fr: Coupez la banane et la pomme en petits dés.
    en: Cut the banana and apple into small dice.
  - fr: Dans des chopes, alternez fruits, avocat et yaourt. Couvrez d’amandes et de raisins secs et plantez-y les biscuits.
    en: In big glasses, alternate the fruit, avocado and yoghurt. Cover with the almonds and raisins and stand the biscuits in the top.
