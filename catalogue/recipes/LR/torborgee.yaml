title: {fr: Torborgee, en: Torborgee}
aliases: [torbogee]
summary:
  fr: Ragoût amer et très pimenté des Loma du Lofa, où le bicarbonate fait mousser aubergines et huile rouge.
  en: The bitter, very hot stew of the Lorma of Lofa, in which bicarbonate makes bitterballs and red oil foam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Torborgee, en: Torborgee}, alternatives: [sl-bulgur]}
art: {vessel: calabash, plating: beside, base: rice, sauce: chunky khaki orange, toppings: [meat dark_brown, chilli]}
ingredients:
  - 500 g african_aubergine
  - 250 g smoked_beef | en morceaux | in pieces
  - 60 g dried_fish | lavé, sans arêtes | washed and boned
  - 1 onion | haché | chopped
  - 2 scotch_bonnet
  - 0.5 tsp bicarbonate
  - 5 tbsp palm_oil | fermentée si possible | fermented torborgee oil if possible
  - 800 ml water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Cuisez ensemble dans l’eau, 40 min, le bœuf fumé, le poisson séché, l’oignon, les piments et les aubergines équeutées.
    en: Cook the smoked beef, dried fish, onion, Scotch bonnets and stalked garden eggs together in the water for 40 min.
  - fr: Écrasez les légumes dans la marmite, puis ajoutez le bicarbonate et laissez la mousse retomber.
    en: Mash the vegetables in the pot, then add the bicarbonate and let the foam die down.
  - fr: Versez l’huile de palme et laissez mijoter 20 min, jusqu’à ce qu’elle se fonde en une sauce jaune-vert. Goûtez avant de saler.
    en: Pour in the palm oil and simmer for 20 min, until it merges into a yellow-green sauce. Taste before adding salt.
  - fr: Pendant ce temps, cuisez le riz 16 min à l’eau salée et égouttez-le. Servez-en beaucoup pour peu de sauce.
    en: Meanwhile, boil the rice in salted water for 16 min and drain it. Serve a lot of it to a little stew.
    for_starch: true
