title: {fr: Tchintchinga de mouton, en: Mutton tchintchinga}
summary:
  fr: Brochettes de viande et de foie à la poudre d’arachide, mangées le soir dans du pain devant les bars.
  en: Skewers of meat and liver with peanut powder, eaten in bread outside bars in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 1
starch: {side: sn-pain, dish: {fr: Tchintchinga de mouton, en: Mutton tchintchinga}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: board, plating: beside, base: baguette, toppings: [skewer brown, onion purple], finish: spice}
ingredients:
  - 400 g boneless_lamb | en dés | diced
  - 150 g lamb_liver | en dés | diced
  - 3 tbsp peanut_flour
  - 1 tsp chilli_powder optional
  - 1 tsp garlic_powder
  - 1 tbsp mustard
  - 1 red_onion
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Enduisez le mouton et le foie de moutarde, d’ail en poudre et de sel, et alternez-les sur des piques.
    en: Coat the lamb and liver with the mustard, garlic powder and salt, and alternate them on sticks.
  - fr: Grillez 10 min sur le charbon, jusqu’à ce que le foie soit ferme.
    en: Grill over charcoal for 10 min, until the liver is firm.
  - fr: Pendant ce temps, chauffez la poudre d’arachide et le piment 2 min dans une poêle sèche.
    en: Meanwhile, heat the ground peanuts and chilli powder in a dry pan for 2 min.
  - fr: Roulez-y les brochettes. Servez avec l’oignon rouge émincé.
    en: Roll the skewers in it. Serve with the sliced red onion.
  - fr: Glissez la viande dans la baguette.
    en: Slide the meat into the baguette.
    for_starch: true
