title: {fr: Rissóis de camarão, en: Prawn rissóis}
aliases: [rissoles aux crevettes]
summary:
  fr: Chaussons panés au cœur crémeux de crevette, indispensables aux mariages et aux anniversaires.
  en: Crumbed turnovers with a soft prawn centre, essential at weddings and birthdays.
type: starter
servings: 8
minutes: 120
festive: true
frequency: rare
occasions: [ceremony, christmas]
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [turnover gold, prawn]}
ingredients:
  - 300 g wheat_flour | pour la pâte | for the dough
  - 30 g wheat_flour | pour la farce | for the filling
  - 350 ml water
  - 60 g butter
  - 400 g prawns
  - 1 onion
  - 250 ml milk
  - 1 bird_chilli optional
  - 2 egg
  - 120 g breadcrumbs
  - 750 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Faites bouillir l’eau avec la moitié du sel et du beurre, ajoutez la farine de la pâte et desséchez 3 min. Pétrissez une fois tiède.
    en: Boil the water with half the salt and butter, add the flour for the dough and dry out for 3 min. Knead once lukewarm.
  - fr: Faites fondre l’oignon et le piment 5 min dans le reste du beurre. Ajoutez le reste de farine et de sel, le lait, puis les crevettes décortiquées et hachées. Cuisez 6 min et laissez refroidir 20 min.
    en: Soften the onion and chilli in the remaining butter for 5 min. Add the remaining flour and salt, the milk, then the peeled, chopped prawns. Cook for 6 min and cool for 20 min.
  - fr: Abaissez finement la pâte, repliez-la sur de petits tas de farce et découpez des demi-lunes avec un verre.
    en: Roll the dough thin, fold it over small mounds of filling and cut half-moons with a glass.
  - fr: Passez-les dans les œufs battus et la chapelure, puis faites-les frire 4 min par fournée dans l’huile à 175 °C. Égouttez bien.
    en: Dip them in the beaten eggs and the breadcrumbs, then fry in the oil at 175 °C for 4 min per batch. Drain well.
