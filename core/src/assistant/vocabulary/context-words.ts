import { splitWords, stemWord } from '../../text';

/** Words with which people describe their household and day. They do not make a request off-topic. */
export const CONTEXT_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    achete ado adore aime aimerait aller alone ami amie ans arrive arrivent arriving attention back
    bag bande beau beaucoup beaux bed belle belly best big bled boite bored boss bought boulot
    boyfriend break brother bunch bureau buy cedis celebre cfa chaleur changer cherche cheri cherie
    chez childhood choice church class colleague collegue coloc colocataire coming commence
    congelateur connaitre connu copain copine country cours cousin cousine crowd cuisson culture
    cupboard curieuse curieux curious dad daughter day debarquent decouverte decouvrir deja dirait
    dirhams discover dish dit during early ecole ecouler eglise either else emporter enfance ennuie
    entier epouse epoux essaie essayer estomac etudiant etudiante euros everybody everyday everyone
    explore famille family famous fancy father fcfa feel feeling femme ferait few fiance fiancee
    fille fils find finir flatmate fois found francs freezer frere fridge friend gars gater gens
    girlfriend got gouter grand grande grandi grandma granny grew gros grosse gym habite heritage
    hiver holiday home homesick house housemate hubby husband idea idee imam impression irait jamais
    jour journee jumeaux kilo kitchen lads late later law left live lived loads local locale looking
    lot maison mamie manque many marche mari market marre match meal mec meeting memes mere messe
    miss missing mom monde morceau mosque mosquee mother mum myself naira national nationale
    neighbour nephew neveu new next niece nique nostalgie nostalgique nouveau nouvelle offert office
    old oncle option originaire pack pantry papa papi paquet parent partir partner passer pasteur
    pastor patron pause paye pays pendant pere picnic piece pique placard plairait plaisir plait
    plat plein plenty pleut pluie populaire popular preparation prochain prochaine proper put
    raining rainy rappelle real recette recipe region remind reminds rentre rentree rentrer rentrons
    repas reste reunion roommate roots sachet saison same school season sejour semaine seul seule
    shift shillings sister soeur sors sortir sounds souvenir spoil sport start starting stomach
    student suffit summer surprise table taf tante tard taste teen tele tempting tente terroir
    tester tin tonton top tot tradition travail treat trouve trouver try trying tummy tv twins uncle
    used utilise utiliser vacances varier vecu venir ventre viennent viens vient village visit
    visiting voisin voisine voyager vrai vraie watching week weekday weeknight whip whole wife
    winter work years
  `),
);

export const isContextWord = (word: string): boolean =>
  CONTEXT_WORDS.has(word) || CONTEXT_WORDS.has(stemWord(word));
