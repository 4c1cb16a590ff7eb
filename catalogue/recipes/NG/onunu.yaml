title: {fr: Onunu, en: Onunu}
summary:
  fr: Igname et plantain mûr pilés à l’huile rouge, servis avec du poisson frais aux réceptions kalabari.
  en: Yam and ripe plantain pounded with palm oil, served with fresh fish at Kalabari gatherings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
occasions: [ceremony]
keeps: 1
art: {vessel: plate, plating: beside, base: ball orange, sauce: onion red, toppings: [fish_steak]}
ingredients:
  - 800 g yam
  - 2 ripe_plantain | très mûres | very ripe
  - 4 tbsp palm_oil
  - 700 g mullet | en darnes | in steaks
  - 4 tomato
  - 2 onion
  - 1 scotch_bonnet optional
  - salt
steps:
  - fr: Faites bouillir l’igname pelée 15 min, ajoutez les plantains épluchés et poursuivez 10 min.
    en: Boil the peeled yam for 15 min, add the peeled plantains and carry on for 10 min.
  - fr: Pendant ce temps, cuisez les oignons émincés, les tomates et le piment écrasés 12 min dans la moitié de l’huile de palme.
    en: Meanwhile, cook the sliced onions and the crushed tomatoes and Scotch bonnet in half the palm oil for 12 min.
  - fr: Salez, ajoutez le mulet et un fond d’eau et laissez cuire à couvert 12 min, jusqu’à ce que la chair se détache de l’arête.
    en: Season, add the mullet and a splash of water and cook, covered, for 12 min, until the flesh parts from the bone.
  - fr: Pilez d’abord le plantain, puis l’igname avec lui. Incorporez le reste d’huile jusqu’à obtenir une pâte d’un jaune uni, à servir avec le poisson.
    en: Pound the plantain first, then the yam into it. Work in the rest of the oil until evenly yellow, and serve with the fish.
