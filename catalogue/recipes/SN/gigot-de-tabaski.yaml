title: {fr: Gigot de Tabaski, en: Tabaski leg of mutton}
aliases: [gigot farci]
summary:
  fr: Gigot piqué d’ail et de persil, rôti lentement sur des oignons au lendemain de la fête.
  en: A leg of mutton studded with garlic and parsley, slow-roasted on onions the day after the feast.
type: main
meals: [lunch, dinner]
servings: 8
minutes: 210
festive: true
frequency: rare
occasions: [eid_adha]
keeps: 3
goes_with: [sn-jus-de-gingembre, sn-salade-de-fruits]
advance:
  hours: 8
  fr: Pilez l’ail, le persil, le poivre et du sel et enfoncez cette pâte dans de profondes entailles du gigot de mouton. Badigeonnez de moutarde et de vinaigre et réservez au frais.
  en: Pound the garlic, parsley, pepper and salt and press the paste into deep cuts in the lamb. Brush with the mustard and vinegar and refrigerate.
art: {vessel: enamel, plating: beside, base: tubers gold, sauce: onion brown, toppings: [chop, olive]}
ingredients:
  - 1.8 kg lamb | gigot entier | a whole leg
  - 8 clove garlic
  - 1 bunch parsley
  - 2 tsp black_pepper
  - 3 tbsp mustard
  - 3 tbsp vinegar
  - 6 onion | émincés | sliced
  - 3 bay_leaf
  - 1.8 kg potato | en moitiés | halved
  - 80 g green_olives optional
  - salt
steps:
  - fr: Couchez le gigot sur les oignons et le laurier dans un plat, avec deux doigts d’eau. Couvrez hermétiquement de papier d’aluminium et enfournez 2 h à 170 °C (four préchauffé).
    en: Lay the leg on the onions and bay leaves in a tin with two fingers of water. Seal with foil and bake in a preheated oven at 170 °C for 2 h.
  - fr: Découvrez, roulez les pommes de terre salées dans le jus et montez à 200 °C.
    en: Uncover, roll the salted potatoes in the juices and raise the oven to 200 °C.
  - fr: Rôtissez 50 min en arrosant, jusqu’à ce que la viande soit brune et se rétracte sur l’os.
    en: Roast for 50 min, basting, until the meat is brown and shrinks from the bone.
  - fr: Laissez-la reposer 15 min. Dégraissez les oignons, mêlez-y les olives et servez-les en sauce.
    en: Rest it for 15 min. Spoon the fat off the onions, stir in the olives and serve them as the sauce.
