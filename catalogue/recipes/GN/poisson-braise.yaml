title: {fr: Poisson braisé et plantains, en: Grilled fish with plantains}
summary:
  fr: Darnes grillées au gingembre avec des plantains rôtis dans leur peau, un repas de bord de mer.
  en: Ginger-grilled fish steaks with plantains roasted in their skins, a seaside meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
goes_with: [gn-puree-de-piment]
art: {vessel: leaf, plating: pile, toppings: [fish_steak, whole_plantain, lime, onion]}
ingredients:
  - 720 g kingfish | en darnes | in steaks
  - 20 g ginger
  - 3 clove garlic
  - 2 lime
  - 2 tbsp vegetable_oil
  - 4 ripe_plantain
  - 1 red_onion | émincé | sliced
  - 1 bird_chilli optional | haché | chopped
  - salt
steps:
  - fr: Râpez le gingembre et l’ail dans l’huile, salez et badigeonnez-en le thazard.
    en: Grate the ginger and garlic into the oil, season and brush it over the kingfish.
  - fr: Fendez la peau des plantains et rôtissez-les 22 min sur le gril, jusqu’à ce qu’elle soit noire.
    en: Slit the plantains’ skins and roast them on the grill for 22 min, until black.
  - fr: Pendant ce temps, faites rosir l’oignon rouge dans le jus des citrons verts avec le piment, puis grillez les darnes 4 min par face, jusqu’à ce que la chair se détache de l’arête.
    en: Meanwhile, let the red onion turn pink in the lime juice with the chilli, then grill the fish for 4 min a side, until the flesh parts from the bone.
  - fr: Versez l’oignon sur le poisson et ouvrez les plantains à côté.
    en: Tip the onion over the fish and open the plantains alongside.
