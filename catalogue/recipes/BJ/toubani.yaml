title: {fr: Toubani, en: Toubani}
summary:
  fr: Gâteau vapeur de niébé et d’igname, à l’huile et au piment sec, qui ouvre la journée à Parakou.
  en: A steamed cake of bean and yam flours with oil and dry chilli that starts the day in Parakou.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 60
frequency: regional
keeps: 2
freezes: true
art: {vessel: enamel, plating: pile, toppings: [square beige, onion brown], finish: spice}
ingredients:
  - 250 g cowpea_flour
  - 60 g yam_flour
  - 0.25 tsp potash
  - 400 ml water
  - 3 tbsp peanut_oil
  - 1 onion
  - 1 tsp chilli_powder optional
  - 0.75 tsp salt
steps:
  - fr: Fouettez 8 min la farine de niébé et la farine d’igname avec l’eau et la potasse, jusqu’à ce que la pâte pâlisse et gonfle.
    en: Whisk the bean flour and yam flour with the water and potash for 8 min, until the batter pales and swells.
  - fr: Versez-la dans des ramequins et cuisez 40 min à la vapeur ; une pointe doit en ressortir propre.
    en: Pour it into ramekins and steam for 40 min; a knife tip should come out clean.
  - fr: Pendant ce temps, faites frire l’oignon émincé 8 min dans l’huile d’arachide.
    en: Meanwhile, fry the sliced onion in the peanut oil for 8 min.
  - fr: Découpez le toubani, arrosez-le d’huile et d’oignon et présentez à côté le piment mêlé de sel.
    en: Cut up the toubani, spoon the oil and onion over and offer the chilli powder mixed with salt on the side.
