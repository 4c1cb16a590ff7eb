title: {fr: Mafé kandia, en: Mafé kandia}
aliases: [maafe kànja, mafé aux gombos]
summary:
  fr: Un mafé au poisson fumé, sans tomate, rendu filant par le gombo et fini à l’huile de palme, servi à midi.
  en: A smoked fish mafé with no tomato, made silky with okra and finished with palm oil, served at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 2
freezes: true
starch: {side: sn-riz-blanc, dish: {fr: Mafé kandia, en: Mafé kandia}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: okra tan red, toppings: [smoked_fish, chilli]}
ingredients:
  - 200 g smoked_catfish
  - 100 g peanut_paste
  - 900 ml water | pour la sauce | for the sauce
  - 1 onion | pilé | pounded
  - 20 g guedj
  - 300 g okra | râpés | grated
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Ébouillantez le silure fumé, puis défaites-le en gros morceaux sans peau ni arêtes.
    en: Scald the smoked catfish, then break it into large pieces free of skin and bone.
  - fr: Dissolvez la pâte d’arachide dans l’eau, ajoutez l’oignon et le guedj et laissez frémir 25 min à feu moyen-doux, à demi couvert, en remuant souvent.
    en: Dissolve the peanut paste in the water, add the onion and fermented fish and simmer, half covered, over medium-low heat for 25 min, stirring often.
  - fr: Ajoutez les gombos, le silure, le piment entier et du sel. Cuisez 15 min sans couvrir, puis versez l’huile de palme et laissez encore 5 min.
    en: Add the okra, catfish, whole Scotch bonnet and salt. Cook uncovered for 15 min, then pour in the palm oil and leave for another 5 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à feu doux dans une fois et demie son volume d’eau salée, couvercle fermé. Nappez-le de sauce.
    en: Meanwhile, cook the rice on low heat for 18 min in one and a half times its volume of salted water, lid on. Ladle the sauce over it.
    for_starch: true
