title: {fr: Woso frit au piment, en: Fried woso with chilli relish}
aliases: [patates douces frites]
summary:
  fr: Quartiers de patate douce frits, vendus à la récréation avec une cuillerée de sauce piquante.
  en: Fried sweet potato wedges, sold at break time with a spoonful of hot relish.
type: snack
servings: 4
minutes: 40
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pile, sauce: chunky red, toppings: [chips gold]}
ingredients:
  - 700 g sweet_potato
  - 600 ml vegetable_oil for_frying
  - 2 tomato
  - 2 shallot
  - 2 bird_chilli optional
  - salt
steps:
  - fr: Taillez les patates douces pelées en longs quartiers, passez-les dans l’eau salée et essuyez-les.
    en: Cut the peeled sweet potatoes into long wedges, dip them in salted water and wipe dry.
  - fr: Cuisez-les dans l’huile à 165 °C, 11 min par fournée, jusqu’à ce qu’elles soient cloquées dehors et farineuses dedans. Égouttez bien.
    en: Cook them in the oil at 165 °C for 11 min per batch, until blistered outside and floury within. Drain well.
  - fr: Écrasez les tomates, les échalotes et les piments, et faites-les frire 6 min avec un peu de l’huile et du sel. Servez en trempette.
    en: Crush the tomatoes, shallots and chillies, and fry for 6 min with a little of the oil and salt. Serve as a dip.
