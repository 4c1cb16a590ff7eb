title: {fr: Makroudh de Kairouan, en: Kairouan makroudh}
aliases: [maqroudh, مقروض]
summary:
  fr: Minces losanges de semoule à l’huile d’olive, fourrés de dattes, que tout visiteur rapporte de Kairouan.
  en: Slim diamonds of olive oil semolina filled with dates, which every visitor brings back from Kairouan.
type: dessert
servings: 12
minutes: 120
frequency: sometimes
occasions: [iftar, eid_fitr]
keeps: 7
goes_with: [tn-the-pignons]
art: {vessel: plate, plating: pile, toppings: [diamond gold], finish: sesame}
ingredients:
  - 450 g fine_semolina
  - 120 ml olive_oil
  - 2 pinch turmeric
  - 280 g date_paste
  - 1 tsp cinnamon
  - 300 g sugar
  - 0.5 lemon
  - 360 ml water
  - 1 tbsp sesame_seeds optional
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Imprégnez la semoule de l’huile d’olive chaude et du curcuma. Après 30 min, liez avec la moitié de l’eau, sans trop pétrir.
    en: Rub the warm olive oil and the turmeric into the semolina. After 30 min, bind with half the water, kneading little.
  - fr: Faites bouillir le sucre 12 min avec le reste d’eau et le jus du citron.
    en: Boil the sugar with the remaining water and the lemon juice for 12 min.
  - fr: Roulez la pâte de dattes et la cannelle en cordons, enfermez-les dans des boudins de semoule, aplatissez à l’épaisseur d’un doigt et coupez en losanges.
    en: Roll the date paste and cinnamon into cords, enclose them in logs of dough, flatten to finger thickness and cut into diamonds.
  - fr: Faites frire 4 min par fournée dans l’huile végétale à 175 °C, trempez 2 min dans le sirop et semez le sésame.
    en: Fry in the vegetable oil at 175 °C for 4 min per batch, soak in the syrup for 2 min and sprinkle with the sesame.
