title: {fr: Fante fante, en: Fante fante}
aliases: [fisherman’s stew]
summary:
  fr: Le ragoût minute des pêcheurs d’Elmina, où le poisson du jour poche dans la tomate et l’huile rouge.
  en: The quick stew of Elmina fishermen, in which the day’s catch poaches in tomato and red oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 2
freezes: true
starch: {side: gh-kenkey, dish: {fr: Fante fante, en: Fante fante}, alternatives: [gh-banku, ci-riz-blanc]}
art: {vessel: pot, plating: beside, base: ball cream, sauce: smooth red orange, toppings: [fish, chilli green]}
ingredients:
  - 900 g sea_bream | vidées, coupées en deux | gutted and halved
  - 6 tomato
  - 2 onion
  - 1 scotch_bonnet optional
  - 10 g ginger
  - 3 tbsp palm_oil
  - 3 kenkey for_starch | fante de préférence | preferably Fante
  - salt
steps:
  - fr: Mixez grossièrement tomates, oignons, piment et gingembre et faites bouillir 8 min avec l’huile de palme dans une sauteuse.
    en: Coarsely blend the tomatoes, onions, Scotch bonnet and ginger and boil with the palm oil in a wide pan for 8 min.
  - fr: Salez, couchez-y les dorades et cuisez 14 min à feu moyen. Faites tourner la sauteuse au lieu de remuer.
    en: Season, lay in the sea bream and cook over medium heat for 14 min. Swirl the pan instead of stirring.
  - fr: Pendant ce temps, déballez le kenkey, tranchez-le et tiédissez-le à la vapeur.
    en: Meanwhile, unwrap and slice the kenkey and warm it over steam.
    for_starch: true
  - fr: Servez dès que la chair s’effeuille et que l’huile borde la sauce.
    en: Serve as soon as the flesh flakes and the oil rims the sauce.
