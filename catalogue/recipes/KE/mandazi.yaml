title: {fr: Mandazi, en: Mandazi}
aliases: [maandazi, ndazi]
summary:
  fr: Beignets moelleux peu sucrés, achetés au kiosque chaque matin pour le thé.
  en: Soft, lightly sweet doughnuts, bought from the kiosk each morning for tea.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 60
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-chai]
art: {vessel: enamel, plating: pile, toppings: [square gold]}
ingredients:
  - 380 g wheat_flour
  - 60 g sugar
  - 2.5 tsp baking_powder
  - 0.5 lemon | le zeste | zest only
  - 30 g margarine
  - 200 ml milk
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Sablez la farine, le sucre, la levure chimique et le zeste du citron avec la margarine.
    en: Rub the margarine into the flour, sugar, baking powder and lemon zest.
  - fr: Liez avec le lait, pétrissez 5 min et laissez la pâte se détendre 20 min.
    en: Bind with the milk, knead for 5 min and let the dough relax for 20 min.
  - fr: Abaissez-la à l’épaisseur du petit doigt et découpez des carrés.
    en: Roll it as thick as your little finger and cut out squares.
  - fr: Faites-les frire dans l’huile à 175 °C, 2 min par face et par fournée ; ils remontent, gonflent et brunissent. Égouttez bien.
    en: Fry in the oil at 175 °C for 2 min a side per batch; they will rise, swell and brown. Drain well.
