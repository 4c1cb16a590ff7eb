title: {fr: Kpoto ngunza, en: Kpoto ngunza}
summary:
  fr: Des feuilles de manioc où cuisent aussi arachides, maïs et plantains, pour un repas en une seule marmite.
  en: Cassava leaves with peanuts, maize and plantains cooked in among them, for a one-pot meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 3
art: {vessel: pot, plating: pool, sauce: leafy dark_green, toppings: [plantain, corn, peanut]}
ingredients:
  - 450 g cassava_leaves | pilées | pounded
  - 130 g raw_peanuts
  - 2 corn_cob
  - 4 ripe_plantain | fermes | firm
  - 1 onion | haché | chopped
  - 3 tbsp palm_oil
  - 1.4 l water
  - salt
steps:
  - fr: Faites bouillir ensemble les feuilles de manioc et les arachides 45 min dans l’eau, à marmite découverte.
    en: Boil the cassava leaves and peanuts together in the water for 45 min, with the pot uncovered.
  - fr: Égrenez les épis de maïs au-dessus, ajoutez l’oignon, l’huile de palme et du sel, et cuisez 15 min.
    en: Strip the corn cobs into it, add the onion, palm oil and salt, and cook for 15 min.
  - fr: Enfouissez les plantains pelés, en tronçons, et laissez mijoter 22 min, jusqu’à ce qu’ils soient tendres et le jus absorbé.
    en: Bury the peeled plantains, in chunks, and simmer for 22 min, until they are tender and the liquid is absorbed.
