title: {fr: Kwacoco bible, en: Kwacoco bible}
aliases: [kwakoko bible]
summary:
  fr: Macabo râpé déjà assaisonné d’huile rouge et de poisson fumé, cuit en paquets que l’on emporte au champ.
  en: Grated cocoyam ready seasoned with red oil and smoked fish, steamed in parcels that travel to the farm.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: regional
keeps: 2
freezes: true
art: {vessel: leaf, plating: pile, toppings: [roll orange, parcel]}
ingredients:
  - 1.2 kg cocoyam
  - 200 g smoked_fish | sans arêtes | boned
  - 150 g spinach
  - 3 tbsp ground_crayfish
  - 1 onion
  - 1 scotch_bonnet optional
  - 6 tbsp palm_oil
  - 4 banana_leaf
  - 1 tsp salt
steps:
  - fr: Avec des gants, pelez le macabo, coupez-le en dés et mixez-le avec l’oignon, le piment et le moins d’eau possible.
    en: Wearing gloves, peel and dice the cocoyam and blend it with the onion, Scotch bonnet and as little water as possible.
  - fr: Incorporez l’huile de palme tiède, la poudre de crevettes, le poisson fumé effiloché, les épinards ciselés et le sel. Ne goûtez pas la pâte crue, elle pique.
    en: Mix in the warm palm oil, ground crayfish, shredded smoked fish, sliced spinach and the salt. Do not taste the raw paste, as it stings.
  - fr: Déposez-en une louche sur chaque morceau de feuille de bananier assouplie et pliez comme un livre épais.
    en: Put a ladleful on each piece of softened banana leaf and fold it like a thick book.
  - fr: Empilez les paquets dans un cuit-vapeur et cuisez 1 h 15, jusqu’à ce qu’ils résistent sous le doigt. Attendez 10 min avant d’ouvrir.
    en: Stack the parcels in a steamer and cook for 1 h 15, until they resist a finger. Wait 10 min before opening.
