title: {fr: Muamba de ginguba, en: Muamba de ginguba}
aliases: [moamba de jinguba]
summary:
  fr: Poulet d’abord grillé puis mijoté à l’arachide avec des gombos, la muamba des dimanches dans le Uíge.
  en: Chicken first grilled and then simmered with peanut and okra, the Sunday muamba of Uíge.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 75
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ao-funge, dish: {fr: Muamba de ginguba, en: Muamba de ginguba}, alternatives: [ao-pirao, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball grey, sauce: creamy tan, toppings: [drumstick brown, okra]}
ingredients:
  - 1.3 kg chicken | en morceaux | in pieces
  - 180 g peanut_paste
  - 150 g okra
  - 2 tomato
  - 1 onion
  - 4 clove garlic | écrasé | crushed
  - 2 bird_chilli optional
  - 900 ml water
  - 450 g cassava_flour for_starch
  - salt
steps:
  - fr: Frottez le poulet d’ail et de sel et marquez-le 15 min sur le gril.
    en: Rub the chicken with the garlic and salt and char it on the grill for 15 min.
  - fr: Faites fondre la pâte d’arachide dans l’eau chaude avec les tomates, l’oignon et les piments hachés.
    en: Melt the peanut butter in the hot water with the chopped tomatoes, onion and chillies.
  - fr: Plongez-y le poulet et laissez-le mijoter 30 min. Ajoutez les gombos entiers et cuisez encore 12 min. Le jus de la viande doit être clair.
    en: Put in the chicken and simmer for 30 min. Add the whole okra and cook for another 12 min. The meat juices should run clear.
  - fr: Pendant ce temps, fouettez la farine de manioc dans le double de son volume d’eau bouillante et travaillez ce funge 10 min au bâton.
    en: Meanwhile, whisk the cassava flour into double its volume of boiling water and work this funge with a stick for 10 min.
    for_starch: true
