title: {fr: Bole et poisson braisé, en: Bole and fish}
aliases: [boli, roasted plantain and fish]
summary:
  fr: Plantain et maquereau rôtis sur la braise, noyés de sauce pimentée, le déjeuner de rue de Port Harcourt.
  en: Plantain and mackerel roasted over coals and drenched in pepper sauce, Port Harcourt’s street lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: beside, sauce: onion red orange, toppings: [whole_plantain, fish]}
ingredients:
  - 4 ripe_plantain | à peine mûres | only just ripe
  - 700 g mackerel | vidés | gutted
  - 2 red_pepper
  - 2 scotch_bonnet optional
  - 2 red_onion | émincés | sliced
  - 5 tbsp palm_oil
  - 4 sprig scent_leaf
  - salt
steps:
  - fr: Pilez les poivrons et les piments avec du sel. Entaillez les maquereaux et frottez-les d’un quart de cette pâte et d’un peu d’huile de palme.
    en: Pound the red peppers and Scotch bonnets with salt. Slash the mackerel and rub with a quarter of this paste and a little of the palm oil.
  - fr: Posez le poisson et les plantains pelés sur des braises modérées. Grillez 20 min en les retournant, jusqu’à ce que le plantain soit tigré de brun.
    en: Set the fish and peeled plantains over moderate coals. Grill for 20 min, turning, until the plantain is streaked with brown.
  - fr: Pendant ce temps, faites mijoter le reste de la pâte et les oignons 10 min dans le reste d’huile, puis ajoutez le basilic africain ciselé.
    en: Meanwhile, simmer the remaining paste and the onions in the rest of the oil for 10 min, then add the shredded scent leaf.
  - fr: Grattez les parties brûlées, tronçonnez les plantains et roulez-les dans la sauce avec le poisson.
    en: Scrape off any burnt patches, chop the plantains and roll them in the sauce with the fish.
